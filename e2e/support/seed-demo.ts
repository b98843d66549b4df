// node --import tsx e2e/support/seed-demo.ts
// Seeds what the tests' demos copy, as a first start does, but stops before a live class is scheduled.
import { existsSync, renameSync, rmSync } from 'node:fs'
import { prepareFolder } from '../../server/src/app/demo/folder'
import { seedSampleNetwork } from '../../server/src/app/demo/seed'
import { readSettings } from '../../server/src/platform/settings'
import { seededFolder } from './demo-data'

const seeded = seededFolder()
if (!existsSync(seeded)) {
  // Another process may be seeding too. The first to finish is kept.
  const own = `${seeded} ${process.pid}`
  await prepareFolder(own, (staging) =>
    seedSampleNetwork(readSettings({ DATA_DIR: staging, BACKUP_DIR: 'off' }), new Date()),
  )
  try {
    renameSync(own, seeded)
  } catch (error) {
    if (!existsSync(seeded)) throw error
    rmSync(own, { recursive: true })
  }
}
