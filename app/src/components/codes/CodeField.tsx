import { t } from '@hybrid-school/core'
import { lazy, Suspense, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius } from '../../theme'
import { Banner, Button, Sheet, Text, TextField, type TextFieldProps } from '../ui'

const QrCamera = lazy(async () => ({ default: (await import('../../platform/QrCamera')).QrCamera }))

type CodeFieldProps = TextFieldProps & {
  /** Called once with whatever text the QR code holds. */
  onScanned: (text: string) => void
}

/** For a code that is typed, or read from its QR code. */
export function CodeField({ onScanned, ...field }: CodeFieldProps) {
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off')
  return (
    <>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxLength={100}
        {...field}
      />
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t('Scan the QR code')}
        onPress={() => setCamera('on')}
      />
      {camera === 'unavailable' && (
        <Banner message={t('The camera cannot be used here. Type the code instead.')} />
      )}
      {camera === 'on' && (
        <Sheet title={t('Scan the QR code')} onClose={() => setCamera('off')}>
          <View style={styles.view}>
            <Suspense>
              <QrCamera
                onUnavailable={() => setCamera('unavailable')}
                onRead={(text) => {
                  setCamera('off')
                  onScanned(text)
                }}
              />
            </Suspense>
          </View>
          <Text color="muted">{t('Hold the phone still, with the code filling the square.')}</Text>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  view: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.navy,
  },
})
