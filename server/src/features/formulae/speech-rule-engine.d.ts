declare module 'speech-rule-engine' {
  const speech: typeof import('speech-rule-engine/js/index.js')
  export default speech
}
