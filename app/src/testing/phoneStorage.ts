import AsyncStorage from '@react-native-async-storage/async-storage'
import { Directory, File, Paths } from 'expo-file-system'

export interface PhoneStorage {
  asyncStorage: [string, string][]
  secureStore: [string, string][]
  /** Base64, by path within the app's document folder. */
  files: [string, string][]
}

const keychain = (): Map<string, string> => require('expo-secure-store').keychain

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)))

export const readPhoneStorage = async () => ({
  asyncStorage: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  secureStore: [...keychain()],
  files: filesIn(Paths.document).map((file) => [
    file.uri.slice(Paths.document.uri.length),
    file.base64Sync(),
  ]),
})

export async function writePhoneStorage({ asyncStorage, secureStore, files }: PhoneStorage) {
  await AsyncStorage.multiSet(asyncStorage)
  for (const [name, secret] of secureStore) keychain().set(name, secret)
  for (const [path, base64] of files) {
    const file = new File(Paths.document, path)
    file.create({ intermediates: true, overwrite: true })
    file.write(base64, { encoding: 'base64' })
  }
}
