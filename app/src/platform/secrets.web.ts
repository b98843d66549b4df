import { keyValues } from './keyValues'
import type { Secrets } from './secrets.types'

// A browser has no keychain; its storage is at least closed to other sites.
export const secrets: Secrets = {
  read: (name) => keyValues.getItem(`secret.${name}`),
  write: (name, value) => keyValues.setItem(`secret.${name}`, value),
  remove: (name) => keyValues.multiRemove([`secret.${name}`]),
}
