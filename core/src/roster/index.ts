export * from './network'
export * from './schemas'
