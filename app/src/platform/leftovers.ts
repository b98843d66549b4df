import { CACHE_FOLDERS, clearFolder } from './cachedFile'
import type { ClearLeftovers } from './leftovers.types'

export const clearLeftovers: ClearLeftovers = () => CACHE_FOLDERS.forEach(clearFolder)
