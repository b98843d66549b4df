import { DAY_MS } from '@hybrid-school/core'
import { prepared, preparedWrite } from '../../platform/db/prepared'
import { NetworkScope, type NewRow, type Scope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import type { Services } from '../../platform/services'

/** A browser that keeps nothing, as in a school's computer room, is a new device every time. */
const MAX_DEVICES_PER_STUDENT = 20
const FORGOTTEN_AFTER_MS = 365 * DAY_MS
const FORGOTTEN_PER_SEARCH = 500

const devicesOf = prepared((scope, studentId: string) =>
  scope.from('devices').select('deviceId').where('studentId', '=', studentId),
)

const storeSync = preparedWrite((scope, device: NewRow<'devices'>) =>
  scope
    .insert('devices', device)
    .onConflict((conflict) =>
      conflict
        .columns(['studentId', 'deviceId'])
        .doUpdateSet(({ ref }) => ({ lastSyncAt: ref('excluded.lastSyncAt') })),
    ),
)

async function forgetDownloadsOfLostDevices(scope: NetworkScope, studentId: string) {
  const known = scope.from('devices').select('deviceId').where('studentId', '=', studentId)
  await scope
    .deleteFrom('deviceDownloads')
    .where('studentId', '=', studentId)
    .where('deviceId', 'not in', known)
    .execute()
}

/** Keeps those that hold a download, since work may be waiting on them, and then the most recent. */
async function makeRoomFor(scope: Scope, deviceId: string) {
  const studentId = scope.user.id
  const holders = scope
    .from('deviceDownloads')
    .select('deviceId')
    .where('studentId', '=', studentId)
  const kept = scope
    .from('devices')
    .select('deviceId')
    .where('studentId', '=', studentId)
    .orderBy((is) => is('deviceId', '=', deviceId), 'desc')
    .orderBy((is) => is('deviceId', 'in', holders), 'desc')
    .orderBy('lastSyncAt', 'desc')
    .limit(MAX_DEVICES_PER_STUDENT)
  await scope
    .deleteFrom('devices')
    .where('studentId', '=', studentId)
    .where('deviceId', 'not in', kept)
    .execute()
  await forgetDownloadsOfLostDevices(scope, studentId)
}

export async function recordSync(scope: Scope, deviceId: string) {
  const studentId = scope.user.id
  await storeSync(scope, { studentId, deviceId, lastSyncAt: scope.now() })
  const devices = await devicesOf(scope, studentId)
  if (devices.length > MAX_DEVICES_PER_STUDENT) await makeRoomFor(scope, deviceId)
}

export async function forgetSilentDevices(services: Services, signal: AbortSignal) {
  const silentSince = services.now() - FORGOTTEN_AFTER_MS
  const silent = services.database.queries
    .selectFrom('devices')
    .select(['networkId', 'studentId'])
    .where('lastSyncAt', '<', silentSince)
    .limit(FORGOTTEN_PER_SEARCH)
  async function forget(scope: NetworkScope, { studentId }: { studentId: string }) {
    await scope
      .deleteFrom('devices')
      .where('studentId', '=', studentId)
      .where('lastSyncAt', '<', silentSince)
      .execute()
    await forgetDownloadsOfLostDevices(scope, studentId)
  }
  for (;;) {
    const found = await silent.execute()
    const networkId = found[0]?.networkId
    if (!networkId) return
    const ofNetwork = found.filter((device) => device.networkId === networkId)
    await writeInSlices(new NetworkScope(services, networkId), ofNetwork, forget, signal)
  }
}
