export * from '../../../server/src/testing/content'
export * from '../../../server/src/testing/harness'
export * from '../../../server/src/testing/people'
export * from '../../../server/src/testing/media'
