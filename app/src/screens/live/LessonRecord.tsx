import { t, type RecordingAudience } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { refreshLists } from '../../api/items'
import { attendanceQuery, publishRecording, recordingQuery } from '../../api/live'
import {
  Banner,
  Button,
  Card,
  QueryView,
  Row,
  RowList,
  SectionTitle,
  Text,
  toast,
} from '../../components/ui'
import { useApi } from '../../stores/session'

/** What staff see of a class that has ended: its recording, and who came. */
export function LessonRecord({ sessionId }: { sessionId: string }) {
  const query = useQuery(attendanceQuery(useApi(), sessionId))
  return (
    <QueryView query={query} needsConnection>
      {({ items, absent }) => (
        <>
          <RecordingCard
            sessionId={sessionId}
            absent={absent.filter(({ hasLeft }) => !hasLeft).length}
          />
          <SectionTitle
            title={t('Attendance: {came} of {all}', {
              came: items.length,
              all: items.length + absent.length,
            })}
          />
          <RowList>
            {items.map(({ studentId, displayName, minutes }) => (
              <Row
                key={studentId}
                icon="checkmark-outline"
                tone="good"
                title={displayName}
                detail={t('{minutes}\u00a0min', { minutes })}
              />
            ))}
            {absent.map(({ studentId, displayName }) => (
              <Row
                key={studentId}
                icon="remove-outline"
                tone="neutral"
                title={displayName}
                detail={t('Absent')}
              />
            ))}
          </RowList>
        </>
      )}
    </QueryView>
  )
}

function RecordingCard({ sessionId, absent }: { sessionId: string; absent: number }) {
  const api = useApi()
  const queries = useQueryClient()
  const navigation = useNavigation()
  const options = recordingQuery(api, sessionId)
  const { state, classId, mayPublish } = useQuery(options).data ?? {}
  const publish = useMutation({
    mutationFn: (to: RecordingAudience['to']) => publishRecording(api, sessionId, { to }),
    onSuccess(recording, to) {
      queries.setQueryData(options.queryKey, recording)
      void refreshLists(queries)
      toast(
        to === 'group' ? t('Published to the group.') : t('Published to those who were absent.'),
      )
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
  })
  const publishing = (to: RecordingAudience['to']) => ({
    busy: publish.isPending && publish.variables === to,
    disabled: publish.isPending,
    onPress: () => publish.mutate(to),
  })

  if (state === 'preparing') {
    return (
      <Banner
        icon="sync-outline"
        message={t('The recording is being made into a class. You can leave this page.')}
      />
    )
  }
  if (!classId) return null
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('Recording')}
      </Text>
      <Text color="muted">
        {state === 'draft'
          ? t('It is a draft class, with your quick questions at their moments.')
          : t('It is published.')}
      </Text>
      {mayPublish && (
        <>
          <Button label={t('Publish to the group')} {...publishing('group')} />
          {absent > 0 && (
            <Button
              variant="secondary"
              label={t('Publish to the absent ({absent})', { absent })}
              {...publishing('absent')}
            />
          )}
          <Button
            variant="link"
            label={t('Watch or edit it')}
            onPress={() => navigation.navigate('ClassEditor', { classId })}
          />
        </>
      )}
    </Card>
  )
}
