import { optionLetter, sum } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { RichText } from '../components/richText'
import { Card, Chips, Text } from '../components/ui'
import { space } from '../theme'
import { useOptions, type Optioned } from './ownOrder'

/** Longer options would fill a small screen each time that they were offered. */
const MOST_CHARACTERS_IN_CHIPS = 90

const fitsInChips = ({ options, format }: Optioned) =>
  !(format === 'html' && options.some((option) => /<(?!\/?p\b)/.test(option))) &&
  sum(options.map((option) => option.length)) <= MOST_CHARACTERS_IN_CHIPS

/** The letters that stand for options which do not fit in chips. */
export function OptionLegend({ question }: { question: Optioned }) {
  const options = useOptions(question)
  if (fitsInChips(question)) return null
  return (
    <Card>
      {options.map(({ option }, place) => (
        <View key={option} style={styles.line}>
          <Text variant="button">{optionLetter(place)}</Text>
          <View style={styles.words}>
            <RichText text={question.options[option]!} format={question.format} />
          </View>
        </View>
      ))}
    </Card>
  )
}

interface OptionChipsProps {
  label: string
  hideLabel?: boolean
  question: Optioned
  chosen: number | undefined
  onChange: (option: number) => void
}

/** One tap chooses one option. It needs an `OptionLegend` above it. */
export function OptionChips({ question, chosen, onChange, ...field }: OptionChipsProps) {
  const options = useOptions(question)
  const fits = fitsInChips(question)
  return (
    <Chips
      {...field}
      hint={fits ? undefined : options.find(({ option }) => option === chosen)?.words}
      options={options.map(({ option, words }, place) => ({
        value: String(option),
        label: fits ? words : optionLetter(place),
        spoken: words,
      }))}
      value={String(chosen)}
      onChange={(option: string) => onChange(Number(option))}
    />
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
})
