export * from './contentTypes'
export * from './limits'
export * from './schemas'
export * from './urls'
