import type { ClearLeftovers } from './leftovers.types'

export const PRINT_FRAME = 'print-frame'

export const clearLeftovers: ClearLeftovers = () => document.getElementById(PRINT_FRAME)?.remove()
