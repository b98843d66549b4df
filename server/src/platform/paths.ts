import { fileURLToPath } from 'node:url'

/** Whether this is the TypeScript source, and not the bundle in dist/server. */
export const runsFromSource = import.meta.url.endsWith('.ts')

const PACKAGE_ROOT = new URL(runsFromSource ? '../../../' : '../../', import.meta.url)

/** A file of this package, such as `dist/web` or `server/assets/…`. */
export const packagePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, PACKAGE_ROOT))
