export * from './languages'
export * from './schemaIssues'
export * from './translate'
