import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { startCodesQuery, startsQuery } from '../../api/sealing'
import { QrCode } from '../../components/codes/QrCode'
import {
  Button,
  Columns,
  FocusCard,
  OfflineBanner,
  Page,
  QueryView,
  Text,
  useWideLayout,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { KeepAwake } from '../../platform/KeepAwake'
import { useApi } from '../../stores/session'
import { textSize } from '../../theme'
import { useLive } from '../analytics/useLive'
import { Starts } from './Starts'

export function SealedTestScreen({ route }: ScreenProps<'SealedTest'>) {
  const { testId } = route.params
  const api = useApi()
  const wide = useWideLayout()
  const [shown, setShown] = useState(false)
  const starts = useQuery({ ...startsQuery(api, testId), ...useLive() })
  const held = useQuery(startCodesQuery(api)).data?.find((code) => code.testId === testId)
  const test = starts.data ?? held

  // The room sees this, so it names no student.
  if (test && shown) {
    const hide = () => setShown(false)
    return (
      <Page
        narrow
        back={hide}
        eyebrow={t('Start code')}
        title={test.title}
        footer={<Button grow variant="secondary" label={t('Hide the code')} onPress={hide} />}
      >
        <KeepAwake />
        <Text centered selectable variant="title" style={wide && styles.projected}>
          {test.startCode}
        </Text>
        <QrCode text={test.startCode} label={t('The start code, as a QR code')} />
        <Text centered color="muted">
          {t('Open the test, then type or scan this code.')}
        </Text>
      </Page>
    )
  }
  return (
    <Page
      back
      eyebrow={t('Sealed test')}
      title={test?.title ?? t('Test')}
      onRefresh={starts.refetch}
    >
      {test && <OfflineBanner message={t('Offline. The start code works without a connection.')} />}
      <Columns>
        <>
          {test && (
            <FocusCard
              icon="lock-closed-outline"
              eyebrow={t('In the room')}
              title={t('Show the code when it is time')}
              detail={t(
                'Whoever has the code can open the questions, so keep it secret until then.',
              )}
              action={{ label: t('Show start code'), onPress: () => setShown(true) }}
            />
          )}
        </>
        <QueryView query={starts}>
          {({ students }) => <Starts testId={testId} students={students} />}
        </QueryView>
      </Columns>
    </Page>
  )
}

const styles = StyleSheet.create({ projected: textSize(64, 76) })
