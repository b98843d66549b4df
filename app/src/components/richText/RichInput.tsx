import { htmlOfPlainText, plainTextIfUnformatted, t } from '@hybrid-school/core'
import {
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react'
import { Platform, StyleSheet, type TextInput } from 'react-native'
import { create } from 'zustand'
import { sizes, space } from '../../theme'
import { controlName, Tappable, Text, TextField } from '../ui'
import { Field, fieldStyles, type FieldProps } from '../ui/Field'
import { isRichPaste, looksPasted, readClipboard } from './editing/clipboard'
import type { Opening } from './editing/types'
import { EditorBox } from './EditorBox'
import { RichText } from './RichText'

export interface RichInputProps extends Omit<FieldProps, 'onNavy'> {
  /** HTML; empty when nothing is written. */
  value: string
  onChange: (html: string) => void
  placeholder?: string
  multiline?: boolean
  autoFocus?: boolean
  onSubmitEditing?: () => void
  ref?: Ref<{ focus(): void }>
}

interface Current {
  fieldId: string
  inEditor: boolean
  opening?: Opening
}

/** The field last written in. Only that one shows its tools and, on a phone, has a web view. */
const useCurrent = create<{ current?: Current }>(() => ({}))
const setCurrent = (current: Current) => useCurrent.setState({ current })

/** A plain input, until the teacher asks for more, pastes more, or the text already has more. */
export function RichInput({ value, onChange, ref, ...props }: RichInputProps) {
  const { label, hideLabel, hint, error, style, multiline, autoFocus, onSubmitEditing } = props
  const fieldId = useId()
  const own = useCurrent(({ current }) => (current?.fieldId === fieldId ? current : undefined))
  const input = useRef<TextInput>(null)
  const selection = useRef<Opening['selection']>(undefined)
  const [hasOpened, setHasOpened] = useState(false)
  const [pastedPlain, setPastedPlain] = useState(false)
  const text = own?.inEditor ? undefined : plainTextIfUnformatted(value)
  const isPlain = text !== undefined

  function enterEditor(opening?: Opening) {
    setHasOpened(true)
    setPastedPlain(false)
    setCurrent({ fieldId, inEditor: true, opening })
  }
  function open(then: Omit<Opening, 'id'> = {}) {
    const opening = { id: Date.now(), selection: isPlain ? selection.current : undefined, ...then }
    enterEditor(opening)
  }
  useImperativeHandle(ref, () => ({ focus: () => (isPlain ? input.current?.focus() : open()) }))
  const focusEditor = useEffectEvent(() => autoFocus && !isPlain && open())
  useEffect(() => void focusEditor(), [])

  // Only a browser tells an input what is on the clipboard, or which keys are held.
  const takeOver = useEffectEvent((event: Event) => {
    const data = (event as ClipboardEvent).clipboardData ?? (event as DragEvent).dataTransfer
    const pasted = data ? readClipboard(data) : undefined
    const { key, ctrlKey } = event as KeyboardEvent
    if (!(pasted ? isRichPaste(pasted) : key === 'm' && ctrlKey)) return
    event.preventDefault()
    const { selectionStart, selectionEnd } = event.target as HTMLInputElement
    open({
      selection: { start: selectionStart ?? 0, end: selectionEnd ?? 0 },
      pasted,
      formula: !pasted,
    })
  })
  useEffect(() => {
    if (Platform.OS !== 'web' || !isPlain) return
    const element = input.current as unknown as HTMLElement
    const listening = new AbortController()
    for (const type of ['paste', 'drop', 'keydown']) {
      element.addEventListener(type, (event) => takeOver(event), { signal: listening.signal })
    }
    return () => listening.abort()
  }, [isPlain, multiline])

  if (isPlain) {
    return (
      <TextField
        {...props}
        ref={input}
        hint={
          own && pastedPlain
            ? t(
                'Pasted as plain text. To keep powers, formulae and pictures, press √x and paste there.',
              )
            : hint
        }
        // It is plain again because the teacher has gone on to another field.
        autoFocus={autoFocus && !hasOpened}
        value={text}
        onChangeText={(typed) => {
          selection.current = undefined
          if (Platform.OS !== 'web' && looksPasted(text, typed)) setPastedPlain(true)
          onChange(htmlOfPlainText(typed))
        }}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        onFocus={() => setCurrent({ fieldId, inEditor: false })}
        accessory={
          (!!own || multiline) && (
            <Tappable
              tabIndex={-1}
              aria-label={controlName(
                '√x',
                t('Add a formula, picture or formatting to {label}', { label }),
              )}
              onPress={() => open()}
              style={styles.more}
            >
              <Text variant="strong" color="accentText">
                √x
              </Text>
            </Tappable>
          )
        }
      />
    )
  }
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      {own?.inEditor || Platform.OS === 'web' ? (
        <EditorBox
          {...{ label, value, onChange }}
          use="compact"
          invalid={!!error}
          hideTools={!own?.inEditor}
          opening={own?.opening}
          onFocus={() => own?.inEditor || enterEditor()}
          onSubmit={multiline ? undefined : () => onSubmitEditing?.()}
        />
      ) : (
        <Tappable
          accessibilityHint={t('Edit {label}', { label })}
          onPress={() => open()}
          style={[fieldStyles.box, styles.resting, !!error && fieldStyles.invalid]}
        >
          <RichText inControl text={value} format="html" />
        </Tappable>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  more: {
    width: sizes.touch,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  resting: { justifyContent: 'center', paddingVertical: space.md },
})
