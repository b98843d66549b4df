import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { arrangementsQuery } from '../../api/arrangements'
import { failureMessage } from '../../api/failure'
import { Banner, QueryView, Sheet, Text, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useCopyItem } from '../library/useCopyItem'
import { MoreTime } from './MoreTime'
import { AttemptList, SecondChances } from './SecondChances'

export interface StudentOnTest {
  testId: string
  studentId: string
  displayName: string
}

function Released({ testId, onDone }: { testId: string; onDone: () => void }) {
  const copy = useCopyItem('test', testId, onDone)
  return (
    <Banner
      message={t(
        'The answers were released, so there can be no extension, reopening or retake. Copy the test, change its questions, and give the copy.',
      )}
      action={{
        label: t('Copy'),
        busy: copy.isPending,
        onPress: () =>
          copy.mutate(undefined, { onError: (error) => toast(failureMessage(error), 'bad') }),
      }}
    />
  )
}

/** All that a teacher can give one student on one test: more time, a reopening or a retake. */
export function ArrangementsSheet({ onClose, ...who }: StudentOnTest & { onClose: () => void }) {
  const query = useQuery(arrangementsQuery(useApi(), who.testId, who.studentId))
  return (
    <Sheet title={who.displayName} onClose={onClose}>
      <QueryView query={query} needsConnection>
        {(given) => (
          <>
            <Text color="muted">{given.test.title}</Text>
            <AttemptList attempts={given.attempts} onOpen={onClose} />
            {given.test.answersReleased ? (
              <Released testId={who.testId} onDone={onClose} />
            ) : (
              <>
                <SecondChances given={given} name={who.displayName} onDone={onClose} />
                <MoreTime given={given} name={who.displayName} onDone={onClose} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
