import { Directory, File, Paths } from 'expo-file-system'
import type { Documents } from './documents.types'

const fileOf = (accountKey: string, name: string) =>
  new File(Paths.document, 'documents', accountKey, `${name}.json`)

export const documents: Documents = {
  async names(accountKey) {
    const folder = new Directory(Paths.document, 'documents', accountKey)
    const files = folder.exists ? folder.list() : []
    return [...new Set(files.map(({ name }) => name.replace(/(\.draft)?\.json$/, '')))]
  },

  async read(accountKey, name) {
    const file = fileOf(accountKey, name)
    return file.exists ? file.text() : null
  },

  // Written aside and moved into place, so that a kill or a full disk leaves no half of a text.
  async write(accountKey, name, text) {
    const draft = fileOf(accountKey, `${name}.draft`)
    draft.create({ intermediates: true, overwrite: true })
    draft.write(text)
    draft.moveSync(fileOf(accountKey, name), { overwrite: true })
  },

  async remove(accountKey, name) {
    const file = fileOf(accountKey, name)
    if (file.exists) file.delete()
  },
}
