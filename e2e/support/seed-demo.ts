// node --import tsx e2e/support/seed-demo.ts FOLDER
// Fills a folder as the demo's first start does, and stops before the demo schedules a live class.
import { prepareFolder } from '../../server/src/app/demo/folder'
import { seedSampleNetwork } from '../../server/src/app/demo/seed'
import { readSettings } from '../../server/src/platform/settings'

await prepareFolder(process.argv[2]!, (staging) =>
  seedSampleNetwork(readSettings({ DATA_DIR: staging, BACKUP_DIR: 'off' }), new Date()),
)
