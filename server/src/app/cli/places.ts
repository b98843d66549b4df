import type { Settings } from '../../platform/settings'

/** Printed by each command, so that a misspelt setting or a wrong working folder shows at once. */
export function placesOf({ databaseUrl, dataDir, s3 }: Settings) {
  const database = databaseUrl ? 'PostgreSQL' : `SQLite in ${dataDir}`
  return `  database: ${database}; media: ${s3 ? `the bucket ${s3.bucket}` : dataDir}`
}
