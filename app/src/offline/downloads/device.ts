import { documents } from '../../platform/documents'
import { openMediaStore } from '../../platform/mediaStore'
import { otherTabs } from '../../platform/otherTabs'
import type { DownloadStorage } from './ports'
import { Shelf } from './shelf'

export const deviceStorage = (accountKey: string): DownloadStorage => ({
  files: openMediaStore(accountKey),
  readText: (name) => documents.read(accountKey, name),
  writeText: (name, text) => documents.write(accountKey, name, text),
  removeText: (name) => documents.remove(accountKey, name),
  exclusive: (name, task) => otherTabs.exclusive(`${name} ${accountKey}`, task),
})

/** Frees the space of an account that has left the device. */
export const forgetDownloads = (accountKey: string) => new Shelf(deviceStorage(accountKey)).clear()
