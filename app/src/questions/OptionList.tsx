import { optionLetter, phrase, t, type Phrase, type ShownQuestion } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space, tones } from '../theme'
import { Icon, Stack, Tappable, Text, type IconName } from '../components/ui'

const LOOKS = {
  plain: { fill: colors.surface, line: colors.border },
  chosen: { fill: colors.accentTint, line: colors.navy, icon: 'checkmark' },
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
  if (isRight) return chosen ? LOOKS.right : LOOKS.missed
  if (!chosen) return LOOKS.plain
  if (isRight === false) return LOOKS.wrong
  return open ? LOOKS.chosen : LOOKS.given
}

interface OptionListProps {
  question: Pick<ShownQuestion, 'prompt' | 'options'>
  control: 'radio' | 'checkbox'
  choice: number[]
  /** Without it the options can only be read. */
  onChange?: (choice: number[]) => void
  /** Marks each option as right or wrong. */
  correct?: number[]
}

export function OptionList({ question, control, choice, onChange, correct }: OptionListProps) {
  const single = control === 'radio'

  function pick(option: number) {
    if (single) return onChange?.([option])
    const others = choice.filter((each) => each !== option)
    onChange?.(choice.includes(option) ? others : [...others, option].sort((a, b) => a - b))
  }

  return (
    <Stack gap="sm" role={single ? 'radiogroup' : 'group'} aria-label={question.prompt}>
      {question.options.map((text, option) => {
        const chosen = choice.includes(option)
        const { fill, line, icon, says, note } = lookOf(
          chosen,
          correct?.includes(option),
          !!onChange,
        )
        return (
          <Tappable
            key={option}
            role={control}
            aria-label={says ? says(text) : text}
            aria-checked={chosen}
            disabled={!onChange}
            repeatable
            onPress={() => pick(option)}
            style={[styles.option, { backgroundColor: fill, borderColor: line }]}
          >
            <View
              style={[styles.letter, !single && styles.square, chosen && { backgroundColor: line }]}
            >
              <Text variant="label" color={chosen ? 'onNavy' : 'text'}>
                {optionLetter(option)}
              </Text>
            </View>
            <Text variant="button" style={styles.words}>
              {text}
            </Text>
            {icon && <Icon name={icon} size={22} color={line} />}
            {note && <Text variant="caption">{t(note)}</Text>}
          </Tappable>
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
