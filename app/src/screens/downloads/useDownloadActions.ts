import { t } from '@hybrid-school/core'
import { confirm, toast } from '../../components/ui'
import type { DownloadTarget } from '../../offline/downloads/records'
import { useStudentEngine } from '../../offline/StudentWorkProvider'

const orSaySo = (change: Promise<void>) =>
  change.catch(() => toast(t('This could not be saved. The device may be full.'), 'bad'))

export function useDownloadActions() {
  const student = useStudentEngine()
  const { downloader } = student

  async function download(items: DownloadTarget[]) {
    await downloader.download(items)
    const { connection, wifiOnly } = downloader.conditions()
    if (connection === 'offline') toast(t('It will download when you are back online.'))
    else if (connection === 'mobileData' && wifiOnly && items.some((item) => item.mediaBytes)) {
      toast(t('It will download on Wi-Fi. You can allow mobile data on the Offline tab.'))
    }
  }

  async function remove({ itemId, title }: DownloadTarget) {
    const confirmed = await confirm({
      title: t('Remove “{title}” from this device?', { title }),
      message: t(
        'Your progress and answers are kept. You will need a connection to open it again.',
      ),
      confirmLabel: t('Remove'),
      destructive: true,
    })
    if (!confirmed) return
    // In this order, since a full disk has room for the note only afterwards.
    await downloader.remove(itemId)
    await downloader.decline(itemId)
  }

  return {
    download: (items: DownloadTarget[]) => orSaySo(download(items)),
    pause: ({ itemId }: DownloadTarget) => orSaySo(downloader.pause(itemId)),
    cancel: ({ itemId }: DownloadTarget) =>
      orSaySo(downloader.cancel(itemId).then(() => downloader.decline(itemId))),
    remove: (item: DownloadTarget) => orSaySo(remove(item)),
    setAutomatic: (automatic: boolean) => orSaySo(student.setAutomaticDownloads(automatic)),
    setWifiOnly: (wifiOnly: boolean) => orSaySo(downloader.setWifiOnly(wifiOnly)),
  }
}
