import { Image } from 'react-native'
import mark from '../../assets/splash.png'

export function BrandMark({ size }: { size: number }) {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />
}
