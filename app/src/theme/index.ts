export * from './colors'
export * from './metrics'
export * from './textScale'
export * from './typography'
