import {
  gapShare,
  givenInGap,
  hasKey,
  htmlOfPlainText,
  rightInGap,
  t,
  type Given,
  type ShownGap,
  type ShownQuestion,
  type TextFormat,
} from '@hybrid-school/core'
import { StyleSheet } from 'react-native'
import { RichText } from '../components/richText'
import { Badge, Inline, Stack, Text } from '../components/ui'
import { colors, radius, space } from '../theme'
import { numberLanguage } from './language'

/** One thing that was asked. Its texts are in the question's format, each a line. */
export interface Part {
  asked?: string
  given: string[]
  /** Left out until the answers are released. */
  key?: { right: string[]; share: number }
}

export const inFormat = (plain: string, format: TextFormat | undefined) =>
  format === 'html' ? htmlOfPlainText(plain) : plain

/** A gap, or a question that is answered as a gap is. */
export function gapPart(gap: ShownGap, given: Given | undefined, format?: TextFormat): Part {
  const written = (text: string) => (gap.kind === 'single' ? text : inFormat(text, format))
  return {
    given: [written(givenInGap(gap, given))].filter(Boolean),
    key: hasKey(gap)
      ? { right: rightInGap(gap).map(written), share: gapShare(gap, given, numberLanguage()) }
      : undefined,
  }
}

function Verdict({ share }: { share: number }) {
  if (share === 1) return <Badge tone="good" icon="checkmark-circle" label={t('Right')} />
  if (share > 0) return <Badge tone="waiting" icon="remove-circle" label={t('Partly right')} />
  return <Badge tone="bad" icon="close-circle" label={t('Not right')} />
}

interface PartsProps {
  parts: Part[]
  format: TextFormat | undefined
  /** Above what was given. Without it, only the key is shown. */
  givenLabel?: string
}

function Parts({ parts, format, givenLabel }: PartsProps) {
  const lines = (texts: string[]) =>
    texts.map((text, line) => <RichText key={line} text={text} format={format} />)
  return parts.map(({ asked, given, key }, place) => (
    <Stack key={place} gap="xs" style={styles.part}>
      {!!asked && <RichText text={asked} format={format} variant="button" />}
      {!!givenLabel && (
        <>
          <Inline spread>
            <Text variant="label" color="muted">
              {givenLabel}
            </Text>
            {key && <Verdict share={key.share} />}
          </Inline>
          {given.length > 0 ? lines(given) : <Text color="muted">{t('Not answered.')}</Text>}
        </>
      )}
      {key && (!givenLabel || key.share < 1) && (
        <>
          <Text variant="label" color="good">
            {t('Right answer')}
          </Text>
          {lines(key.right)}
        </>
      )}
    </Stack>
  ))
}

/** The three ways in which a final answer is shown, for a kind that can tell it in parts. */
export function markedViews<Shown extends Pick<ShownQuestion, 'format'>>(
  partsOf: (question: Shown, given: Given) => Part[],
) {
  const draw = (question: Shown, given: Given, givenLabel?: string) => (
    <Parts parts={partsOf(question, given)} format={question.format} givenLabel={givenLabel} />
  )
  return {
    GivenAnswer: ({ question, given }: { question: Shown; given: Given }) =>
      draw(question, given, t('Your answer')),
    Key: ({ question }: { question: Shown }) => draw(question, {}),
    Review: ({ question, answer }: { question: Shown; answer: Given }) =>
      draw(question, answer, t("Student's answer")),
  }
}

const styles = StyleSheet.create({
  part: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
})
