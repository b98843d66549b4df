import type { ShareScreen } from './shareScreen.types'

export const shareScreen = undefined as ShareScreen
