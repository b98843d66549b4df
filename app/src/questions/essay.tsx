import {
  describeKeyword,
  isAnswered,
  MAX_ESSAY_CHARACTERS,
  phrase,
  t,
  type ReviewedAnswer,
} from '@hybrid-school/core'
import { useLayoutEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import {
  directionOf,
  OwnWriting,
  paragraphsOf,
  RichText,
  RichTextField,
} from '../components/richText'
import { Badge, Card, Columns, Inline, Stack, Text } from '../components/ui'
import { colors, fonts, radius, space, tones, type ColorName } from '../theme'
import type { AnswerProps, ViewsOf } from './kind'
import { PhotoField, Photos } from './Photos'

const Label = ({ color = 'muted', children }: { color?: ColorName; children: string }) => (
  <Text variant="label" color={color}>
    {children}
  </Text>
)

/** An essay cut into stretches, with those that matched a keyword told apart. */
export function markKeywords({ text, keywords }: ReviewedAnswer, from = 0, to = text.length) {
  const spans = keywords.flatMap(({ spans }) => spans).sort((a, b) => a.start - b.start)
  const pieces: { text: string; matched: boolean }[] = []
  let done = from
  const takeUpTo = (wanted: number, matched: boolean) => {
    const end = Math.min(wanted, to)
    if (end <= done) return
    pieces.push({ text: text.slice(done, end), matched })
    done = end
  }
  for (const { start, end } of spans) {
    takeUpTo(start, false)
    takeUpTo(end, true)
  }
  takeUpTo(text.length, false)
  return pieces
}

/** The very text that was scored. It is drawn as text, so no markup in it can act. */
function MarkedText({ answer }: { answer: ReviewedAnswer }) {
  let next = 0
  return paragraphsOf(answer.text).map((paragraph) => {
    const start = next
    next += paragraph.length + 1
    return (
      <Text key={start} variant="reading" selectable style={directionOf(paragraph)}>
        {markKeywords(answer, start, start + paragraph.length).map(({ text, matched }, place) =>
          matched ? (
            <Text key={place} variant="reading" testID="matched-keyword" style={styles.matched}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    )
  })
}

function Written({ answer }: { answer: ReviewedAnswer }) {
  if (!answer.html) return <MarkedText answer={answer} />
  return (
    <Stack gap="sm">
      <RichText isEssay html={answer.html} />
      {answer.keywords.some(({ spans }) => spans.length > 0) && (
        <>
          <Label>{t('Where the keywords were found')}</Label>
          <MarkedText answer={answer} />
        </>
      )}
    </Stack>
  )
}

function EssayField({ question, given, onChange }: AnswerProps<{ acceptsPhotos?: boolean }>) {
  // A photo takes a moment to shrink, and typing goes on meanwhile.
  const newest = useRef(given)
  useLayoutEffect(() => void (newest.current = given), [given])
  const { text = '', photos = [] } = given
  return (
    <>
      <RichTextField
        essay
        label={t('Your answer')}
        value={text}
        maxCharacters={MAX_ESSAY_CHARACTERS}
        onChange={(text) => onChange({ ...newest.current, text })}
      />
      {(question.acceptsPhotos || photos.length > 0) && (
        <PhotoField
          photos={photos}
          onChange={(change) =>
            onChange({ ...newest.current, photos: change(newest.current.photos ?? []) })
          }
        />
      )}
    </>
  )
}

export const essay: ViewsOf<'essay'> = {
  name: phrase('Essay'),
  instruction: phrase('Essay'),
  icon: 'create-outline',
  editor: ({ essayEditor }) => essayEditor,

  answeredBy: 'typing',
  AnswerField: EssayField,
  GivenAnswer: ({ question: { modelAnswer }, given }) => (
    <>
      <Card>
        <Label>{t('Your answer')}</Label>
        {(!!given.text || !given.photos?.length) && (
          <OwnWriting label={t('Your answer')} html={given.text || t('Not answered.')} />
        )}
        <Photos photos={given.photos} />
      </Card>
      {!!modelAnswer && (
        <Card tone="good">
          <Label color="good">{t('Model answer')}</Label>
          <RichText html={modelAnswer} />
        </Card>
      )}
    </>
  ),
  Key: ({ question: { keywords = [], modelAnswer } }) => (
    <Card>
      <Label>{t('Keywords and their weights')}</Label>
      <Text>{keywords.map(describeKeyword).join(', ') || t('None: the teacher marks it.')}</Text>
      {!!modelAnswer && (
        <>
          <Label>{t('Model answer')}</Label>
          <RichText variant="body" html={modelAnswer} />
        </>
      )}
    </Card>
  ),
  Review: ({ question, answer }) => (
    <>
      <Columns>
        <Stack gap="xs" style={styles.panel}>
          <Label>{t("Student's answer")}</Label>
          {isAnswered(question, answer) ? (
            <Written answer={answer} />
          ) : (
            <Text color="muted">{t('Not answered.')}</Text>
          )}
          <Photos photos={answer.photos} />
        </Stack>
        {!!question.modelAnswer && (
          <Stack gap="xs" style={[styles.panel, styles.model]}>
            <Label color="good">{t('Model answer')}</Label>
            <RichText html={question.modelAnswer} />
          </Stack>
        )}
      </Columns>
      {answer.keywords.length > 0 && (
        <Inline role="group" aria-label={t('Keywords')}>
          {answer.keywords.map(({ term, weight, spans }, place) => (
            <Badge
              key={place}
              label={
                spans.length > 0
                  ? t('Found: {term} (weight {weight})', { term, weight })
                  : t('Missing: {term} (weight {weight})', { term, weight })
              }
              tone={spans.length > 0 ? 'accent' : 'neutral'}
              icon={spans.length > 0 ? 'checkmark' : 'close'}
            />
          ))}
        </Inline>
      )}
    </>
  ),
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.canvas },
  model: { backgroundColor: tones.good.fill },
  matched: {
    fontFamily: fonts.bold,
    backgroundColor: tones.accent.border,
    textDecorationLine: 'underline',
  },
})
