// Imported as `@hybrid-school/core/foreign`, so that it stays out of the app's first load.
export * from './convert'
export { formulaHtml } from './formulae'
export * from './losses'
export * from './sections'
export { escaped, openTag, tag, type Element, type Node } from './tree'
export { picturesInRtf } from './word'
