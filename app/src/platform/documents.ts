import { Directory, File, Paths } from 'expo-file-system'
import type { Documents } from './documents.types'

const fileOf = (accountKey: string, name: string) =>
  new File(Paths.document, 'documents', accountKey, `${name}.json`)

// A rename is the one step that a kill cannot cut in half, and it is one step only onto a free
// name: to overwrite, expo-file-system deletes first. So a text is written as a draft, is renamed
// once it is whole, and only then takes the old one's place.
const draftOf = (accountKey: string, name: string) => fileOf(accountKey, `${name}.draft`)
const successorOf = (accountKey: string, name: string) => fileOf(accountKey, `${name}.next`)

/** The text's file, with its successor moved into place if one is waiting. */
function settle(accountKey: string, name: string) {
  const successor = successorOf(accountKey, name)
  if (successor.exists) successor.moveSync(fileOf(accountKey, name), { overwrite: true })
  return fileOf(accountKey, name)
}

export const documents: Documents = {
  async accounts() {
    const root = new Directory(Paths.document, 'documents')
    const folders = root.exists ? root.list() : []
    return folders
      .filter((folder) => folder instanceof Directory && folder.list().length > 0)
      .map(({ name }) => name)
  },

  async names(accountKey) {
    const folder = new Directory(Paths.document, 'documents', accountKey)
    const files = folder.exists ? folder.list() : []
    return [...new Set(files.map(({ name }) => name.replace(/(\.draft|\.next)?\.json$/, '')))]
  },

  async read(accountKey, name) {
    const file = settle(accountKey, name)
    return file.exists ? file.text() : null
  },

  async write(accountKey, name, text) {
    settle(accountKey, name)
    const draft = draftOf(accountKey, name)
    draft.create({ intermediates: true, overwrite: true })
    draft.write(text)
    draft.moveSync(successorOf(accountKey, name))
    settle(accountKey, name)
  },

  async remove(accountKey, name) {
    for (const file of [draftOf(accountKey, name), settle(accountKey, name)]) {
      if (file.exists) file.delete()
    }
  },
}
