import { joinFacts, t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { startCodesQuery } from '../../api/sealing'
import { Row, RowList, SectionTitle } from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useApi } from '../../stores/session'

/** On the Dashboard, so that opening the app with a connection is enough to hold every code. */
export function SealedTests() {
  const navigation = useNavigation()
  const tests = useQuery(startCodesQuery(useApi())).data ?? []
  if (tests.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Sealed tests')} />
      <RowList>
        {tests.map(({ testId, title, dueAt }) => (
          <Row
            key={testId}
            icon="lock-closed-outline"
            title={title}
            detail={joinFacts(
              t('Start code on this device'),
              dueAt && t('due {when}', { when: dateWords(dueAt, 'dayAndTime') }),
            )}
            onPress={() => navigation.navigate('SealedTest', { testId })}
          />
        ))}
      </RowList>
    </>
  )
}
