import { prepared, preparedWrite } from '../../platform/db/prepared'
import type { NetworkScope, NewRow, Scope } from '../../platform/db/scope'

const handoutToChange = (scope: NetworkScope, studentId: string, itemId: string, now: number) =>
  scope
    .update('receipts')
    .set(({ fn, val }) => ({ firstDownloadedAt: fn.coalesce('firstDownloadedAt', val(now)) }))
    .where('studentId', '=', studentId)
    .where('itemId', '=', itemId)

const noteDownloaded = prepared((scope, studentId: string, itemId: string, now: number) =>
  handoutToChange(scope, studentId, itemId, now)
    .set({ downloadedAt: now })
    .where('downloadedAt', 'is', null),
)

const noteRemoved = prepared((scope, studentId: string, itemId: string, now: number) =>
  handoutToChange(scope, studentId, itemId, now)
    .set({ downloadedAt: null })
    .where('downloadedAt', 'is not', null),
)

/** Records that the student has finished or removed a download. A repeat keeps the first time. */
export const recordDownload = (scope: Scope, itemId: string, downloaded: boolean) =>
  (downloaded ? noteDownloaded : noteRemoved)(scope, scope.user.id, itemId, scope.now())

const addToDevice = preparedWrite((scope, row: NewRow<'deviceDownloads'>) =>
  scope.insert('deviceDownloads', row).onConflict((conflict) => conflict.doNothing()),
)

const removeFromDevice = preparedWrite((scope, row: NewRow<'deviceDownloads'>) =>
  scope.deleteFrom('deviceDownloads').where((where) => where.and(row)),
)

/** Records it for one device, so that another's sync is not taken for news of this one. */
export const recordDeviceDownload = (
  scope: Scope,
  download: { itemId: string; deviceId: string },
  downloaded: boolean,
) => (downloaded ? addToDevice : removeFromDevice)(scope, { ...download, studentId: scope.user.id })
