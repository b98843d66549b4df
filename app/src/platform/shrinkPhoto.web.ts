import { colors } from '../theme'
import { QUALITY, shrunkSize, type ShrinkPhoto } from './shrinkPhoto.types'

/** Not expo-image-manipulator, which in a browser keeps a whole copy of each step until the tab closes. */
export const shrinkPhoto: ShrinkPhoto = async (file) => {
  const whole = await createImageBitmap(new Blob([await file.read(0, file.bytes)]))
  const canvas = Object.assign(document.createElement('canvas'), shrunkSize(whole))
  const pen = canvas.getContext('2d')!
  // A JPEG would make black of what is transparent.
  pen.fillStyle = colors.surface
  pen.fillRect(0, 0, canvas.width, canvas.height)
  pen.imageSmoothingQuality = 'high'
  pen.drawImage(whole, 0, 0, canvas.width, canvas.height)
  whole.close()
  return canvas.toDataURL('image/jpeg', QUALITY)
}
