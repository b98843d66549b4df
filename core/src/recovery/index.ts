export * from './backups'
export * from './restores'
export * from './wording'
