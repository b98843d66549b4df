import { currentLocale, t } from '@hybrid-school/core'
import { use, useRef, useState } from 'react'
import { ActivityIndicator, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, sizes, space } from '../../theme'
import { Banner, Button, Text } from '../ui'
import { fieldStyles } from '../ui/Field'
import { focusedWebField } from '../ui/FormScroll'
import { FieldMediaContext } from './editing/media'
import type { EditorProps } from './editing/types'
import { onDemandModule } from './onDemandModule'

const editor = onDemandModule(() => import('./editing/EditorPage'))

export const preloadRichTextField = editor.preload

const WEB_VIEW = {
  scrollEnabled: false,
  nestedScrollEnabled: true,
  contentInsetAdjustmentBehavior: 'never',
  style: { flex: 1 },
} as const

/** Until the page has measured itself. */
const FIRST_HEIGHTS = { lesson: 278, essay: 278, compact: sizes.control, reading: sizes.touch }

type Given = 'label' | 'value' | 'use'
type Optional = 'invalid' | 'hideTools' | 'opening' | 'maxCharacters'
type Handlers = 'onChange' | 'onTooLong' | 'onFocus' | 'onSubmit' | 'onOverflow'
type EditorBoxProps = Pick<EditorProps, Given> & Partial<Pick<EditorProps, Optional | Handlers>>

/** The app's side of the editor, which loads on demand and on a phone is a web view. */
export function EditorBox({ invalid = false, onChange, onFocus, ...props }: EditorBoxProps) {
  const { module, failed, retry } = editor.useModule()
  const media = use(FieldMediaContext)
  const box = useRef<View>(null)
  const [height, setHeight] = useState<number>(FIRST_HEIGHTS[props.use])
  const [notices, setNotices] = useState<string[]>([])
  // Android may end a web view in the background, and that one can never be used again.
  const [restarts, setRestarts] = useState(0)
  const { fontScale } = useWindowDimensions()

  const notify = (message: string) => setNotices((all) => [...new Set([...all, message])])
  const sayWhyNot = (error: Error) => void notify(error.message)
  const withMedia: Partial<EditorProps> | undefined =
    media && props.use !== 'essay'
      ? {
          addMedia: (file) => media.add(file).catch(sayWhyNot),
          pickMedia: (source) => media.pick(source).catch(sayWhyNot),
          locateMedia: media.locate,
        }
      : undefined

  return (
    <>
      {notices.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={notices.join(' ')}
          action={{ label: t('Dismiss'), onPress: () => setNotices([]) }}
        />
      )}
      <View
        ref={box}
        style={
          props.use !== 'reading' && [fieldStyles.box, styles.box, invalid && fieldStyles.invalid]
        }
      >
        {module ? (
          <module.default
            key={restarts}
            onTooLong={() => {}}
            {...props}
            {...withMedia}
            locale={currentLocale()}
            invalid={invalid}
            onChange={(html) => onChange?.(media?.settle(html) ?? html)}
            onFocus={() => {
              focusedWebField.current = box.current
              onFocus?.()
            }}
            onHeight={setHeight}
            onNotice={notify}
            // Other web views follow the system's text size by themselves.
            textScale={Platform.OS === 'ios' ? fontScale : 1}
            dom={{
              ...WEB_VIEW,
              containerStyle: { flex: 0, height },
              onRenderProcessGone: () => setRestarts(restarts + 1),
            }}
          />
        ) : (
          <View style={[styles.waiting, { minHeight: height }]}>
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
    </>
  )
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, overflow: 'hidden' },
  waiting: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
})
