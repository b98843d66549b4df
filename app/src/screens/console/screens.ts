export { ConsoleScreen } from './ConsoleScreen'
export { GroupScreen } from './GroupScreen'
export { ImportScreen } from './ImportScreen'
export { UserScreen } from './UserScreen'
