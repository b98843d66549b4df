// What a kind's `editor` is handed: fields to build its form of, and the forms that are too long
// to be in the first load.
export * from './AcceptedField'
export { choiceEditor } from './choice'
export { clozeEditor } from './cloze'
export { essayEditor } from './essay'
export { problemAt, toNumber } from './kind'
export { matchEditor } from './match'
export { orderEditor } from './order'
