import { countVisibleCharacters, currentLocale, t } from '@hybrid-school/core'
import { useMemo, useRef, useState } from 'react'
import { ActivityIndicator, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, space } from '../../theme'
import { Button, Text } from '../ui'
import { Field, fieldStyles } from '../ui/Field'
import { focusedWebField } from '../ui/FormScroll'
import { onDemandModule } from './onDemandModule'

const editor = onDemandModule(() => import('./EditorPage'))

export const preloadRichTextField = editor.preload

/** Fits above the keyboard of a small phone. Longer text scrolls inside the box. */
const HEIGHT = 280

const WEB_VIEW = {
  scrollEnabled: false,
  nestedScrollEnabled: true,
  contentInsetAdjustmentBehavior: 'never',
  containerStyle: { flex: 1 },
  style: { flex: 1 },
} as const

interface RichTextFieldProps {
  label: string
  /** HTML; empty when nothing is written. */
  value: string
  onChange: (html: string) => void
  /** In visible characters. An edit that would go over is turned down, with a message. */
  maxCharacters?: number
  /** A student's answer, which takes no pictures, sound or links. */
  essay?: boolean
  error?: string
}

export function RichTextField({
  label,
  value,
  onChange,
  maxCharacters,
  error,
}: RichTextFieldProps) {
  const { module, failed, retry } = editor.useModule()
  const used = useMemo(() => countVisibleCharacters(value), [value])
  const [tooLong, setTooLong] = useState(false)
  const box = useRef<View>(null)
  // Android may end a web view in the background, and that one can never be used again.
  const [restarts, setRestarts] = useState(0)
  const { fontScale } = useWindowDimensions()
  const tally = maxCharacters
    ? t('{used, number} of {maxCharacters, plural, other {# characters}}', { used, maxCharacters })
    : t('{used, plural, other {# characters}}', { used })
  const problem = tooLong
    ? t('{tally}. That would go over the limit, so it was not added.', { tally })
    : error

  return (
    <Field label={label} hint={tally} error={problem}>
      <View ref={box} style={[fieldStyles.box, styles.box, !!problem && fieldStyles.invalid]}>
        {module ? (
          <module.default
            key={restarts}
            locale={currentLocale()}
            label={label}
            value={value}
            invalid={!!problem}
            maxCharacters={maxCharacters}
            onChange={(html) => {
              setTooLong(false)
              onChange(html)
            }}
            onTooLong={() => setTooLong(true)}
            onFocus={() => void (focusedWebField.current = box.current)}
            // Other web views follow the system's text size by themselves.
            textScale={Platform.OS === 'ios' ? fontScale : 1}
            dom={{ ...WEB_VIEW, onRenderProcessGone: () => setRestarts(restarts + 1) }}
          />
        ) : (
          <View style={styles.waiting}>
            {failed ? (
              <>
                <Text centered>{t('The editor did not load. What you wrote before is kept.')}</Text>
                <Button compact variant="secondary" label={t('Retry')} onPress={retry} />
              </>
            ) : (
              <ActivityIndicator aria-label={t('Loading the editor')} color={colors.muted} />
            )}
          </View>
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { height: HEIGHT, paddingHorizontal: 0, overflow: 'hidden' },
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
})
