export * from './practice'
export * from './schemas'
