export * from './inputs'
export * from './library'
export * from './publishing'
export * from './schemas'
