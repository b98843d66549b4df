import pLimit, { type Limit } from 'p-limit'
import { documents } from '../../platform/documents'
import { openMediaStore } from '../../platform/mediaStore'
import { otherTabs } from '../../platform/otherTabs'
import { useDevice } from '../../stores/accounts'
import type { Exclusive } from '../ports'
import type { DownloadStorage } from './ports'
import { Shelf } from './shelf'

const SHARED_FILES = 'shared'

const locks = new Map<string, Limit>()

/** One at a time, among this app's accounts and among a browser's tabs. */
const exclusive: Exclusive = (name, task) => {
  const inTurn = locks.get(name) ?? pLimit(1)
  locks.set(name, inTurn)
  return inTurn(() => otherTabs.exclusive(name, task))
}

export function deviceStorage(accountKey: string): DownloadStorage {
  const files = openMediaStore(SHARED_FILES)
  const others = () => useDevice.getState().accounts.filter(({ key }) => key !== accountKey)
  return {
    files,
    adoptFiles: () => files.takeFrom(accountKey),
    readOthers: (name) => Promise.all(others().map(({ key }) => documents.read(key, name))),
    readText: (name) => documents.read(accountKey, name),
    writeText: (name, text) => documents.write(accountKey, name, text),
    removeText: (name) => documents.remove(accountKey, name),
    exclusive,
  }
}

/** Frees the space of an account that has left the device. */
export const forgetDownloads = (accountKey: string) => new Shelf(deviceStorage(accountKey)).clear()
