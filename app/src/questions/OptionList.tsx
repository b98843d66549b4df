import {
  optionLetter,
  phrase,
  readableText,
  t,
  type Phrase,
  type ShownQuestion,
  type TextFormat,
} from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { RichText } from '../components/richText'
import { colors, radius, space, tones } from '../theme'
import { Icon, Stack, Tappable, Text, type IconName } from '../components/ui'
import { useOptions, type Optioned } from './ownOrder'

export const OPTION_LOOKS = {
  plain: { fill: colors.surface, line: colors.border },
  chosen: { fill: colors.accentTint, line: colors.navy, icon: 'checkmark' },
  numbered: { fill: colors.accentTint, line: colors.navy },
  /** Given, with no key to judge it by. A tick would read as "right". */
  given: { fill: colors.surface, line: colors.navy, note: phrase('Chosen') },
  right: {
    fill: tones.good.fill,
    line: colors.good,
    icon: 'checkmark-circle',
    says: (option) => t('{option}, right', { option }),
  },
  wrong: {
    fill: tones.bad.fill,
    line: colors.bad,
    icon: 'close-circle',
    says: (option) => t('{option}, wrong', { option }),
  },
  missed: {
    fill: colors.surface,
    line: colors.good,
    icon: 'checkmark-circle-outline',
    says: (option) => t('{option}, right, but not chosen', { option }),
  },
} satisfies Record<string, Look>

interface Look {
  fill: string
  line: string
  icon?: IconName
  /** What a screen reader says of the option. */
  says?: (option: string) => string
  note?: Phrase
}

function lookOf(chosen: boolean, isRight: boolean | undefined, open: boolean): Look {
  if (isRight) return chosen ? OPTION_LOOKS.right : OPTION_LOOKS.missed
  if (!chosen) return OPTION_LOOKS.plain
  if (isRight === false) return OPTION_LOOKS.wrong
  return open ? OPTION_LOOKS.chosen : OPTION_LOOKS.given
}

interface OptionRowProps {
  control: 'radio' | 'checkbox'
  text: string
  format: TextFormat | undefined
  /** Its letter or number. */
  marker: string
  /** For screen readers. */
  label: string
  chosen: boolean
  look: Look
  /** Without it the option can only be read. */
  onPress?: () => void
}

export function OptionRow({ control, chosen, look, onPress, ...option }: OptionRowProps) {
  const { fill, line, icon, note } = look
  return (
    <Tappable
      role={control}
      aria-label={option.label}
      aria-checked={chosen}
      disabled={!onPress}
      repeatable
      onPress={() => onPress?.()}
      style={[styles.option, { backgroundColor: fill, borderColor: line }]}
    >
      <View
        style={[
          styles.letter,
          control === 'checkbox' && styles.square,
          chosen && { backgroundColor: line },
        ]}
      >
        <Text variant="label" color={chosen ? 'onNavy' : 'text'}>
          {option.marker}
        </Text>
      </View>
      <View style={styles.words}>
        <RichText inControl variant="button" text={option.text} format={option.format} />
      </View>
      {icon && <Icon name={icon} size={22} color={line} />}
      {note && <Text variant="caption">{t(note)}</Text>}
    </Tappable>
  )
}

interface OptionListProps {
  question: Pick<ShownQuestion, 'prompt'> & Optioned
  control: 'radio' | 'checkbox'
  choice: number[]
  /** Without it the options can only be read. */
  onChange?: (choice: number[]) => void
  /** Marks each option as right or wrong. */
  correct?: number[]
}

export function OptionList({ question, control, choice, onChange, correct }: OptionListProps) {
  const single = control === 'radio'
  const { prompt, format } = question
  const options = useOptions(question)

  function pick(option: number) {
    if (single) return onChange?.([option])
    const others = choice.filter((each) => each !== option)
    onChange?.(choice.includes(option) ? others : [...others, option].sort((a, b) => a - b))
  }

  return (
    <Stack
      gap="sm"
      role={single ? 'radiogroup' : 'group'}
      aria-label={readableText(prompt, format)}
    >
      {options.map(({ option, words }, place) => {
        const chosen = choice.includes(option)
        const look = lookOf(chosen, correct?.includes(option), !!onChange)
        return (
          <OptionRow
            key={option}
            {...{ control, format, chosen, look }}
            text={question.options[option]!}
            marker={optionLetter(place)}
            label={look.says?.(words) ?? words}
            onPress={onChange && (() => pick(option))}
          />
        )
      })}
    </Stack>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  letter: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.canvas,
  },
  square: { borderRadius: radius.sm },
  words: { flex: 1 },
})
