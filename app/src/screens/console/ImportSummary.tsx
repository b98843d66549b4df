import { t, type RosterImport } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Banner, Card, Figures, SectionTitle, Stack, Text } from '../../components/ui'
import { AccessChanges } from './AccessChanges'
import { nameSome } from './words'

interface ImportSummaryProps {
  report: RosterImport
  done: boolean
  /** Under the figures. */
  children: ReactNode
}

/** What a file would do, or has done. The bad rows follow it. */
export function ImportSummary({ report, done, children }: ImportSummaryProps) {
  const { created, updated, unchanged, problems, newAdmins, sampleNames } = report
  const badRows = new Set(problems.map(({ row }) => row)).size
  const lists = [
    { label: t('Some of the names, as they are stored'), names: sampleNames },
    { label: t('New schools'), names: report.newSchools },
    { label: t('New groups'), names: report.newGroups },
    { label: t('Columns that are ignored'), names: report.ignoredColumns },
  ].filter(({ names }) => names.length > 0)
  return (
    <>
      <Figures
        items={[
          { label: t('New people'), value: String(created) },
          {
            label: t(/* translators: people whom an import changes */ 'Updated'),
            value: String(updated),
          },
          {
            label: t(/* translators: people whom an import leaves as they are */ 'Same'),
            value: String(unchanged),
          },
          {
            label: t(/* translators: rows that an import skips */ 'Left out'),
            value: String(badRows),
            color: badRows > 0 ? 'bad' : undefined,
          },
        ]}
      />
      {newAdmins.length > 0 && (
        <Banner
          icon="key-outline"
          message={t(
            '{count, plural, one {# new administrator} other {# new administrators}}, who can see and change everything: {names}',
            { count: newAdmins.length, names: nameSome(newAdmins) },
          )}
        />
      )}
      {report.ignoredSheets.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('Only one sheet is read. These are not: {names}', {
            names: nameSome(report.ignoredSheets),
          })}
        />
      )}
      <AccessChanges changes={report.accessChanges} />
      {children}
      {lists.length > 0 && (
        <Card>
          {lists.map(({ label, names }) => (
            <Stack key={label} gap="xs">
              <Text variant="strong">{label}</Text>
              <Text>{nameSome(names)}</Text>
              {names === sampleNames && !done && (
                <Text variant="caption">
                  {t(
                    'If any letters look wrong, save the file again as “CSV UTF-8” and choose that one.',
                  )}
                </Text>
              )}
            </Stack>
          ))}
        </Card>
      )}
      {badRows > 0 && (
        <SectionTitle
          title={t('{count, plural, one {{count} row} other {{count} rows}} left out', {
            count: badRows,
          })}
          note={t('Fix the file, and import it again')}
        />
      )}
    </>
  )
}
