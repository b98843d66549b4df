export * from './network'
export * from './schemas'
export * from './terms'
