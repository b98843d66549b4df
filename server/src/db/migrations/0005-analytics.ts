import type { Migration } from '../migration'

export const analytics: Migration = async () => {}
