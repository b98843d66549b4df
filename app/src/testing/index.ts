export { setNetInfo } from './netInfo'
export * from './render'
export * from './standIn'
