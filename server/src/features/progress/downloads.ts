import type { Scope } from '../../platform/db/scope'
import { assertAssigned } from '../attempts/admission'
import { findReceipt, recordReceipt } from '../items/receipts'
import type { ItemRow } from '../items/tables'

/**
 * Lets a student report on an item that is theirs, or that reached them while it was, since the
 * report may have waited in a queue. Tells what of it they hold.
 */
export async function admitReport(scope: Scope, item: ItemRow) {
  const receipt = await findReceipt(scope, item.id)
  if (receipt)
    return { downloaded: receipt.downloadedAt !== null, fetchedRevision: receipt.fetchedRevision }
  await assertAssigned(scope, item)
  await recordReceipt(scope, item.id)
  return { downloaded: false, fetchedRevision: null }
}

/** Records that the student has finished or removed a download. A repeat keeps the first time. */
export async function recordDownload(scope: Scope, itemId: string, downloaded: boolean) {
  await scope
    .update('receipts')
    .set(({ fn, val }) => ({
      downloadedAt: downloaded ? scope.now() : null,
      firstDownloadedAt: fn.coalesce('firstDownloadedAt', val(scope.now())),
    }))
    .where('studentId', '=', scope.user.id)
    .where('itemId', '=', itemId)
    .where('downloadedAt', downloaded ? 'is' : 'is not', null)
    .execute()
}

/** Records it for one device, so that another's sync is not taken for news of this one. */
export async function recordDeviceDownload(
  scope: Scope,
  download: { itemId: string; deviceId: string },
  downloaded: boolean,
) {
  const row = { ...download, studentId: scope.user.id }
  const change = downloaded
    ? scope.insert('deviceDownloads', row).onConflict((conflict) => conflict.doNothing())
    : scope.deleteFrom('deviceDownloads').where((where) => where.and(row))
  await change.execute()
}
