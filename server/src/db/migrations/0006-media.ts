import type { Migration } from '../migration'

export const media: Migration = async () => {}
