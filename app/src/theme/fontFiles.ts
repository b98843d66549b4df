import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium'
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold'
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'

export const fontFiles = {
  Manrope_500Medium,
  Manrope_700Bold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
}
