export * from './schemas'
export * from './socketEvents'
export * from './timing'
