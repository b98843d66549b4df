import { fileURLToPath } from 'node:url'

/**
 * A file of this package, such as `dist/web` or `server/assets/…`. This module sits two folders
 * below the root both as source (server/src) and when bundled (dist/server).
 */
export const packagePath = (relativePath: string) =>
  fileURLToPath(new URL(`../../${relativePath}`, import.meta.url))
