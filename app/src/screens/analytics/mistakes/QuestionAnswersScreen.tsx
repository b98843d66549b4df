import { joinFacts, t, type LikeAnswers } from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Prompt } from '../../../components/question'
import {
  Badge,
  Button,
  Card,
  Columns,
  Inline,
  OfflineBanner,
  Page,
  QueryView,
  Row,
  Text,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { viewsOf } from '../../../questions/registry'
import { space } from '../../../theme'
import { Remark, Section, ShortList } from '../parts'
import { useRefreshAnalytics } from '../useLive'
import { AnswerSheet } from './AnswerSheet'
import { ShowButton } from './ShowButton'
import { useCredit, useResponses, type Crediting } from './useResponses'
import {
  byGap,
  describeAlike,
  describeAnswered,
  describeCredit,
  describeWaiting,
  gapName,
} from './words'

const HALF = 0.5

interface AnswerRowProps {
  answers: LikeAnswers
  crediting?: Crediting
  onOpen: () => void
}

function AnswerRow({ answers, crediting, onOpen }: AnswerRowProps) {
  const { id, text, credit, creditable } = answers
  const offer = (given: number, label: string, accessibilityLabel: string) =>
    crediting &&
    credit < given && (
      <Button
        compact
        variant="secondary"
        {...{ label, accessibilityLabel }}
        disabled={crediting.isPending}
        busy={
          crediting.isPending &&
          crediting.variables.id === id &&
          crediting.variables.credit === given
        }
        onPress={() => crediting.mutate({ ...answers, credit: given })}
      />
    )
  return (
    <View>
      <Row
        title={describeAlike(answers)}
        detail={describeWaiting(answers.awaitingReview)}
        trailing={
          <Badge
            tone={credit === 1 ? 'good' : credit > 0 ? 'waiting' : 'bad'}
            label={describeCredit(credit)}
          />
        }
        onPress={onOpen}
      />
      {crediting && creditable && credit < 1 && (
        <Inline style={styles.offers}>
          {offer(1, t('Accept'), t('Accept {text}', { text }))}
          {offer(HALF, t('Half credit'), t('Half credit for {text}', { text }))}
        </Inline>
      )}
    </View>
  )
}

/** One question's answers, like with like. */
export function QuestionAnswersScreen({ route }: ScreenProps<'QuestionAnswers'>) {
  const { answer, ...params } = route.params
  const query = useResponses(params)
  const credit = useCredit(params)
  const [openId, setOpenId] = useState(answer)
  const page = query.data
  return (
    <Page
      back
      title={page ? t('Question {number}', { number: page.number }) : t('Answers')}
      eyebrow={page?.title}
      onRefresh={useRefreshAnalytics()}
      footer={!!page?.answered && <ShowButton grow params={params} />}
    >
      <QueryView query={query}>
        {({ question, passages, items, answered, awaitingReview, nextCursor, canEdit }) => {
          const { Key } = viewsOf(question)
          const crediting = canEdit ? credit : undefined
          const opened = items.find(({ id }) => id === openId)
          return (
            <>
              <OfflineBanner />
              <Columns>
                <Card>
                  <Prompt {...{ question, passages }} />
                  <Key question={question} />
                  <Text variant="caption">
                    {joinFacts(describeAnswered(answered), describeWaiting(awaitingReview))}
                  </Text>
                </Card>
                <>
                  {items.length === 0 && <Remark>{t('Nobody has answered this yet.')}</Remark>}
                  {byGap(items).map(({ gap, answers }) => (
                    <Section
                      key={gap ?? ''}
                      title={gapName(gap) ?? t('Answers')}
                      note={t('Tap one for its students')}
                    >
                      <ShortList items={answers} moreLabel={t('Show more answers')} first={8}>
                        {(each) => (
                          <AnswerRow
                            key={each.id}
                            answers={each}
                            crediting={crediting}
                            onOpen={() => setOpenId(each.id)}
                          />
                        )}
                      </ShortList>
                    </Section>
                  ))}
                  {!!nextCursor && (
                    <Text variant="caption">
                      {t('These are the {count} commonest answers.', { count: items.length })}
                    </Text>
                  )}
                  {!canEdit && items.some(({ creditable }) => creditable) && (
                    <Text variant="caption">
                      {t('Only the test’s owner can accept an answer.')}
                    </Text>
                  )}
                </>
              </Columns>
              {opened && (
                <AnswerSheet
                  {...{ params, crediting }}
                  topic={question.topic}
                  answers={opened}
                  onClose={() => setOpenId(undefined)}
                />
              )}
            </>
          )
        }}
      </QueryView>
    </Page>
  )
}

const styles = StyleSheet.create({ offers: { paddingBottom: space.md } })
