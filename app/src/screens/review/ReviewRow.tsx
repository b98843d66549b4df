import type { ReviewEntry } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { Badge, Inline, Row, Text } from '../../components/ui'
import { arrivalBadge, describeTimes } from './lateWords'

export function ReviewRow({ entry }: { entry: ReviewEntry }) {
  const navigation = useNavigation()
  const [now] = useState(Date.now)
  const badge = arrivalBadge(entry)
  const essay = entry.state === 'awaitingReview'
  return (
    <Row
      icon={essay ? 'create-outline' : 'time-outline'}
      tone={essay ? 'accent' : badge?.tone}
      title={entry.studentName}
      detail={entry.testTitle}
      onPress={() =>
        essay && !badge
          ? navigation.navigate('Marking', { itemId: entry.testId, workId: entry.id })
          : navigation.navigate('Review', { attemptId: entry.id })
      }
    >
      {badge && (
        <>
          <Inline>
            <Badge {...badge} />
          </Inline>
          <Text variant="caption">{describeTimes(entry, now)}</Text>
        </>
      )}
    </Row>
  )
}
