export * from './schemas'
export * from './cards'
