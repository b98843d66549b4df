export * from './backups'
