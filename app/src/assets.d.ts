declare module '*.png' {
  const source: number
  export default source
}

declare module '*.po' {
  const catalogue: Record<string, string>
  export default catalogue
}
