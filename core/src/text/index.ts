export * from './essayText'
export * from './keywords'
export * from './unformatted'
export * from './typedAnswer'
