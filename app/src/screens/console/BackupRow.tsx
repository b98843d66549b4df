import {
  BACKUP_WARNINGS,
  formatBytes,
  joinFacts,
  t,
  type BackupReport,
  type RestoreReport,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { backupReportQuery } from '../../api/recovery'
import { Banner, Button, QueryView, Row, SectionTitle, Sheet, Text } from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useApi } from '../../stores/session'

const when = (moment: string) => dateWords(moment, 'dayOfYearAndTime')

const lastGoodIn = ({ lastGood }: BackupReport) =>
  lastGood ? t('Last good backup: {when}', { when: when(lastGood.at) }) : t('No backup yet')

function headlineOf(report: BackupReport) {
  const count = report.warnings.length
  const warnings = count > 0 && t('{count, plural, one {# warning} other {# warnings}}', { count })
  return joinFacts(lastGoodIn(report), warnings)
}

function SinceRestore({ restore, onLeave }: { restore: RestoreReport; onLeave: () => void }) {
  const navigation = useNavigation()
  const { restored, keptAside, devices } = restore
  return (
    <>
      <SectionTitle title={t('Since the restore')} />
      <Text>
        {t('On {restoredAt}, the server went back to its backup of {backupAt}.', {
          restoredAt: when(restore.restoredAt),
          backupAt: when(restore.backupAt),
        })}
      </Text>
      <Text variant="strong">
        {t(
          '{devices, plural, =0 {No device has} one {# device has} other {# devices have}} sent work back. {restored, plural, one {# piece of work is} other {# pieces of work are}} in place again.',
          { devices, restored },
        )}
      </Text>
      <Text color="muted">
        {t(
          'Each device sends its work when it next connects. What staff changed after the backup cannot come back: people, groups, classes, tests, uploads, dates and marks.',
        )}
      </Text>
      {keptAside > 0 && (
        <Button
          variant="secondary"
          label={t('{keptAside, plural, one {See # piece} other {See # pieces}} kept aside', {
            keptAside,
          })}
          onPress={() => {
            onLeave()
            navigation.navigate('RecoveredWork')
          }}
        />
      )}
    </>
  )
}

function BackupSheet({ onClose }: { onClose: () => void }) {
  const query = useQuery({ ...backupReportQuery(useApi()), staleTime: 0 })
  return (
    <Sheet title={t('Backups')} onClose={onClose}>
      <QueryView query={query}>
        {(report) => (
          <>
            <Text variant="strong">{lastGoodIn(report)}</Text>
            {report.lastGood && (
              <Text color="muted">
                {joinFacts(
                  formatBytes(report.lastGood.bytes),
                  report.lastGood.encrypted ? t('Encrypted') : t('Not encrypted'),
                )}
              </Text>
            )}
            {report.warnings.map((warning) => (
              <Banner
                key={warning}
                icon="alert-circle-outline"
                message={t(BACKUP_WARNINGS[warning])}
              />
            ))}
            {report.restore && <SinceRestore restore={report.restore} onLeave={onClose} />}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}

/** Shows the last good backup, and opens its warnings and what has come back since a restore. */
export function BackupRow() {
  const { data: report } = useQuery(backupReportQuery(useApi()))
  const [open, setOpen] = useState(false)
  const warned = !!report?.warnings.length
  return (
    <>
      <Row
        icon={warned ? 'alert-circle-outline' : 'server-outline'}
        tone={warned ? 'waiting' : 'accent'}
        title={t('Backups')}
        detail={report && headlineOf(report)}
        onPress={() => setOpen(true)}
      />
      {open && <BackupSheet onClose={() => setOpen(false)} />}
    </>
  )
}
