import { currentLanguageName, joinFacts, t } from '@hybrid-school/core'
import { useEffect, useState, type ReactNode } from 'react'
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BrandMark } from '../../components/BrandMark'
import { LanguageSheet } from '../../components/LanguageSheet'
import { Button, Stack, Text } from '../../components/ui'
import { FormScroll } from '../../components/ui/FormScroll'
import { colors, sizes, space } from '../../theme'

const CURVE = 120
/** On a shorter screen, such as one with the keyboard open, the form comes before the logo. */
const ROOM_FOR_LOGO = 640

interface AuthFrameProps {
  title: string
  detail?: string
  children: ReactNode
}

/** A phone's window keeps its height under the keyboard. */
function useKeyboardHeight() {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
    const listeners = [
      Keyboard.addListener(shown, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])
  return height
}

/** A cream curve over a navy form. */
export function AuthFrame({ title, detail, children }: AuthFrameProps) {
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const roomy = height - useKeyboardHeight() >= ROOM_FOR_LOGO
  const [choosingLanguage, setChoosingLanguage] = useState(false)
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FormScroll bounces={false} style={styles.scroll}>
        <View style={styles.curveRoom}>
          <View style={[styles.curve, { transform: [{ scaleX: (width * 1.12) / CURVE }] }]} />
          <View style={[styles.brand, roomy && { paddingTop: height / 16 }]}>
            {roomy && <BrandMark size={76} />}
            <Text variant="title" centered>
              {t('Hybrid School')}
            </Text>
            <Text variant="eyebrow" centered>
              {t('In class, live or offline')}
            </Text>
          </View>
        </View>
        <Stack gap="lg" style={[styles.form, { paddingBottom: insets.bottom + space.xxl }]}>
          <Stack gap="sm">
            <Text variant="title" color="onNavy" level={1}>
              {title}
            </Text>
            {!!detail && <Text color="onNavyMuted">{detail}</Text>}
          </Stack>
          {children}
          <Button
            variant="linkOnNavy"
            icon="language-outline"
            label={currentLanguageName()}
            accessibilityLabel={joinFacts(t('Language'), currentLanguageName())}
            onPress={() => setChoosingLanguage(true)}
          />
        </Stack>
      </FormScroll>
      {choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  scroll: { backgroundColor: colors.navy },
  curveRoom: { paddingBottom: CURVE / 2 - 26, overflow: 'hidden' },
  curve: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: CURVE,
    height: CURVE,
    borderRadius: CURVE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
  brand: { alignItems: 'center', gap: space.sm, padding: space.xl, backgroundColor: colors.canvas },
  form: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', padding: space.xxl },
})
