import { File, Paths } from 'expo-file-system'
import { clearLeftovers } from './leftovers'

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera'])(
  'what Expo keeps in its %s folder is not left for the next person',
  (folder) => {
    const file = new File(Paths.cache, folder, 'page.jpg')
    file.create({ intermediates: true })
    expect(file.exists).toBe(true)
    clearLeftovers()
    expect(file.exists).toBe(false)
  },
)
