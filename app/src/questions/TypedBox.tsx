import {
  MAX_TYPED_CHARACTERS,
  readQuantity,
  t,
  writeNumber,
  type ShownGap,
} from '@hybrid-school/core'
import { Platform } from 'react-native'
import { Stack, Text, TextField } from '../components/ui'
import { numberLanguage } from './language'

type TypedKey = Exclude<ShownGap, { kind: 'single' }>

/** What is said under the box: how it read a number, or what counts in a word. */
function noteOn(asked: TypedKey, text: string) {
  if (asked.kind === 'short') {
    if (asked.matchCase && asked.matchAccents) return { note: t('Capitals and accents count.') }
    if (asked.matchCase) return { note: t('Capitals count.') }
    return { note: asked.matchAccents ? t('Accents count.') : '' }
  }
  const { unit } = asked
  if (!text.trim())
    return { note: unit ? t('Type one number, in {unit}.', { unit }) : t('Type one number.') }
  const value = readQuantity(text, unit, numberLanguage())
  if (value === null) return { note: t('This is not one number.'), unread: true }
  const number = writeNumber(Number(value.toPrecision(15)), numberLanguage())
  return { note: t('Read as {number}', { number: unit ? `${number} ${unit}` : number }) }
}

// The keypads for numbers lack the minus, the slash or both.
const NUMBER_KEYS = Platform.select({ ios: 'numbers-and-punctuation' as const })

interface TypedBoxProps {
  label: string
  asked: TypedKey
  text: string | undefined
  onChange: (text: string) => void
}

/** For a number or a short answer. The keyboard may not correct it, which would do the work. */
export function TypedBox({ label, asked, text = '', onChange }: TypedBoxProps) {
  const { note, unread } = noteOn(asked, text)
  return (
    <Stack gap="xs">
      <TextField
        label={label}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_TYPED_CHARACTERS}
        keyboardType={asked.kind === 'numeric' ? NUMBER_KEYS : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      {!!note && (
        <Text aria-live="polite" variant="label" color={unread ? 'waiting' : 'muted'}>
          {note}
        </Text>
      )}
    </Stack>
  )
}
