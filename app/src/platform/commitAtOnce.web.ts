import { promisifyRequest, type UseStore } from 'idb-keyval'

/**
 * Left to itself, IndexedDB commits only after the page has heard back from each write, so closing
 * or reloading the page straight after a keystroke would undo it.
 */
export const commitAtOnce = (store: UseStore, write: (values: IDBObjectStore) => void) =>
  store('readwrite', (values) => {
    write(values)
    values.transaction.commit()
    return promisifyRequest<void>(values.transaction)
  })
