export * from './essayText'
export * from './keywords'
