import { t, type EssayToMark, type Passage, type Question } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Mark, Prompt } from '../../components/question'
import { Button, Card, Inline, Text } from '../../components/ui'
import { ChromeContext } from '../../components/ui/layout'
import { viewsOf } from '../../questions/registry'

/** The card is one of two columns already, so nothing in it goes side by side. */
const NARROW = { wide: false }

interface EssayCardProps {
  question: Question
  passages?: Passage[]
  /** Answers that say the same. The first is shown. */
  pile: EssayToMark[]
  place: number
  showNames: boolean
  isPractice: boolean
}

export function EssayCard({
  question,
  passages,
  pile,
  place,
  showNames,
  isPractice,
}: EssayCardProps) {
  const navigation = useNavigation()
  const essay = pile[0]!
  const { score } = essay.mark
  const views = viewsOf(question)
  const isNamed = showNames && pile.length === 1
  const anonymous =
    pile.length > 1
      ? t('{count} students wrote this', { count: pile.length })
      : t('Answer {number}', { number: place })
  return (
    <Card>
      <Inline spread>
        <Text variant="strong" role="heading" aria-level={2}>
          {isNamed ? essay.studentName : anonymous}
        </Text>
        {!isPractice && <Mark score={score ?? essay.automaticScore} points={question.points} />}
      </Inline>
      {showNames && !isNamed && (
        <Text variant="caption">{pile.map(({ studentName }) => studentName).join(', ')}</Text>
      )}
      <Prompt question={question} passages={passages} />
      <ChromeContext value={NARROW}>
        <views.Review question={question} answer={{ ...essay, teacherScore: score }} />
      </ChromeContext>
      {isNamed && !isPractice && (
        <Button
          variant="link"
          label={t('See the whole test')}
          onPress={() => navigation.navigate('Review', { attemptId: essay.workId })}
        />
      )}
    </Card>
  )
}
