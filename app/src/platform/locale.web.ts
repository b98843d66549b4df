import type { DeviceLanguages } from './locale.types'

export const deviceLanguages: DeviceLanguages = () => navigator.languages
