export * from './schemas'
export * from './socketEvents'
export * from './stream'
export * from './timing'
