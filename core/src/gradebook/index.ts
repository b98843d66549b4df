export * from './cells'
export * from './paperMarks'
export * from './schemas'
export * from './words'
