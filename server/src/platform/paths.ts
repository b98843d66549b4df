import { fileURLToPath } from 'node:url'

/** Whether this is the TypeScript source, and not the bundle in dist/server. Loaders may add a query. */
export const runsFromSource = new URL(import.meta.url).pathname.endsWith('.ts')

const PACKAGE_ROOT = new URL(runsFromSource ? '../../../' : '../../', import.meta.url)

/** A file of this package, such as `dist/web` or `server/assets/…`. */
export const packagePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, PACKAGE_ROOT))
