// Imported as `@hybrid-school/core/foreign`, so that it stays out of the app's first load.
export * from './convert'
export * from './losses'
export * from './sections'
export { picturesInRtf } from './word'
