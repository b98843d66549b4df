import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { lendBytes } from './lendBytes'
import type { PickedFile } from './pickFile.types'

/** Handwriting stays legible, in a few hundred kilobytes. */
const LONGEST_SIDE = 1600
const QUALITY = 0.7

/** A small JPEG, as a data URL. Throws if the file is no picture. */
export async function shrinkPhoto(file: PickedFile) {
  const lent = lendBytes(await file.read(0, file.bytes), 'photo.jpg', file.type)
  const context = ImageManipulator.manipulate(lent.uri)
  try {
    const whole = await context.renderAsync()
    const { width, height } = whole
    whole.release()
    const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height))
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) }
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
