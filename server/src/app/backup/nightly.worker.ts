export { backUpNightly as default } from './nightly'
