import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { lendBytes } from './lendBytes'
import { QUALITY, shrunkSize, type ShrinkPhoto } from './shrinkPhoto.types'

export const shrinkPhoto: ShrinkPhoto = async (file) => {
  const lent = lendBytes(await file.read(0, file.bytes), 'photo.jpg', file.type)
  const context = ImageManipulator.manipulate(lent.uri)
  try {
    const whole = await context.renderAsync()
    const size = shrunkSize(whole)
    whole.release()
    const small = await context.resize(size).renderAsync()
    const saved = await small.saveAsync({
      format: SaveFormat.JPEG,
      compress: QUALITY,
      base64: true,
    })
    small.release()
    return `data:image/jpeg;base64,${saved.base64}`
  } finally {
    context.release()
    lent.release()
  }
}
