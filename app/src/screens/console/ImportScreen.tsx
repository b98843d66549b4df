import { formatBytes, joinFacts, MAX_ROSTER_BYTES, t, type Role } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { ApiFailure, isRefusal, failureMessage } from '../../api/failure'
import { importRoster } from '../../api/roster'
import {
  Banner,
  Button,
  Card,
  FocusCard,
  LongRowList,
  OfflineBanner,
  Page,
  PickerField,
  Row,
  Skeleton,
  Text,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { pickFile } from '../../platform/pickFile'
import { useApi } from '../../stores/session'
import { useRosterChange, useSchools } from './hooks'
import { ImportSummary } from './ImportSummary'
import { Refusal } from './parts'
import { Unlisted } from './Unlisted'
import { roleChoices } from './words'

/** The bytes are read once, so that what is imported is what was previewed. */
interface Request {
  name: string
  bytes: Uint8Array
  schoolId: string
  role: Role | ''
  matchGroups: boolean
}

async function readRosterFile() {
  const file = await pickFile('file')
  if (!file) return undefined
  if (file.bytes > MAX_ROSTER_BYTES) {
    const message = t('A roster can be {size}. Split {fileName}.', {
      size: formatBytes(MAX_ROSTER_BYTES),
      fileName: file.name,
    })
    throw new ApiFailure('refused', message)
  }
  return { name: file.name, bytes: await file.read(0, file.bytes) }
}

export function ImportScreen({ navigation }: ScreenProps<'RosterImport'>) {
  const api = useApi()
  const schools = useSchools()
  const [request, setRequest] = useState<Request>()
  const send = ({ bytes, schoolId, role, matchGroups }: Request, dryRun: boolean) =>
    importRoster(api, bytes, {
      schoolId: schoolId || undefined,
      role: role || undefined,
      dryRun,
      matchGroups,
    })
  const preview = useMutation({ mutationFn: (next: Request) => send(next, true) })
  const importing = useRosterChange((next: Request) => send(next, false))
  const picking = useMutation({
    mutationFn: readRosterFile,
    onSuccess: (file) => file && check({ ...file, schoolId: '', role: '', matchGroups: false }),
  })

  function check(next: Request) {
    setRequest(next)
    importing.reset()
    preview.mutate(next)
  }

  const done = importing.isSuccess
  const report = importing.data ?? preview.data
  const people = report ? report.created + report.updated : 0
  const choose = { onPress: () => picking.mutate(), disabled: importing.isPending }
  const asksForBlanks =
    request &&
    !done &&
    (request.role || request.schoolId || !!report?.problems.some(({ value }) => !value))

  const footer = done ? (
    <Button grow label={t('Done')} onPress={() => navigation.goBack()} />
  ) : (
    request &&
    report && (
      <Button
        grow
        variant="accent"
        label={
          people > 0
            ? t('Import {count, plural, one {{count} person} other {{count} people}}', {
                count: people,
              })
            : t('Nothing to change')
        }
        disabled={people === 0}
        busy={importing.isPending}
        onPress={() => importing.mutate(request)}
      />
    )
  )

  const header = (
    <>
      <OfflineBanner message={t('You are offline. Importing needs a connection.')} />
      {request ? (
        <FocusCard
          eyebrow={done ? t('Imported') : t('Preview: nothing is saved yet')}
          title={request.name}
          detail={
            done
              ? t(
                  'People can now sign in with their e-mail address. For students with none, their teacher prints sign-in cards.',
                )
              : undefined
          }
        >
          <Button
            variant="linkOnNavy"
            icon="document-outline"
            label={t('Choose another file')}
            {...choose}
          />
        </FocusCard>
      ) : (
        <>
          <FocusCard
            title={t('Choose your spreadsheet, as .xlsx or CSV')}
            detail={t(
              'You see what it would change before anything is saved. An import never deletes anyone.',
            )}
            action={{ label: t('Choose a file'), ...choose }}
          />
          <Card>
            <Text variant="strong">
              {t(
                'A row for each person, or for each of their groups, under these headings, in any order',
              )}
            </Text>
            <Text>
              {t(
                /* translators: keep the English headings, which the import looks for */ 'E-mail or Admission number, Name, Role, School, Groups, Grade level',
              )}
            </Text>
            <Text variant="caption">
              {t(
                'The role is student, teacher or admin. Only staff need an e-mail address. Write several groups as “6A; 6B”. Schools and groups that are missing are created, and other columns are ignored.',
              )}
            </Text>
          </Card>
        </>
      )}
      <Refusal error={picking.error ?? importing.error} />
      {request && preview.error && (
        <Banner
          tone="bad"
          message={failureMessage(preview.error)}
          action={
            isRefusal(preview.error)
              ? undefined
              : { label: t('Retry'), onPress: () => check(request) }
          }
        />
      )}
      {asksForBlanks && (
        <Card>
          <PickerField
            label={t('Role for new people with none')}
            options={[{ value: '', label: t('Leave those rows out') } as const, ...roleChoices()]}
            value={request.role}
            disabled={importing.isPending}
            onChange={(role) => check({ ...request, role })}
          />
          <PickerField
            label={t('School for new people with none')}
            options={schools.choices(t('Leave those rows out'))}
            value={request.schoolId}
            disabled={importing.isPending}
            onChange={(schoolId) => check({ ...request, schoolId })}
          />
        </Card>
      )}
      {preview.isPending && <Skeleton />}
      {request && report && (
        <ImportSummary report={report} done={done}>
          <Unlisted
            report={report}
            matching={request.matchGroups}
            onChange={
              done || importing.isPending
                ? undefined
                : (matchGroups) => check({ ...request, matchGroups })
            }
          />
        </ImportSummary>
      )}
    </>
  )

  return (
    <Page back narrow scroll={false} title={t('Import roster')} footer={footer}>
      <LongRowList
        header={header}
        items={report?.problems ?? []}
        keyOf={({ row, column, message }) => `${row} ${column} ${message}`}
        renderRow={({ row, column, message }) => (
          <Row
            icon="alert-circle-outline"
            tone="bad"
            title={joinFacts(t('Row {row}', { row }), column)}
            detail={message}
          />
        )}
      />
    </Page>
  )
}
