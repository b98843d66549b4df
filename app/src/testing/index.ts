export { tray } from './notificationTray'
export * from './render'
export * from './standIn'
