import { counted, type RosterImport } from '@hybrid-school/core'
import { Banner, Card, Figures, SectionTitle, Stack, Text } from '../../components/ui'
import { AccessChanges } from './AccessChanges'
import { nameSome } from './words'

/** What a file would do, or has done. The bad rows follow it. */
export function ImportSummary({ report, done }: { report: RosterImport; done: boolean }) {
  const { created, updated, unchanged, problems, newAdmins, sampleNames } = report
  const badRows = new Set(problems.map(({ row }) => row)).size
  const lists = Object.entries({
    'Some of the names, as they are stored': sampleNames,
    'New schools': report.newSchools,
    'New groups': report.newGroups,
    'Columns that are ignored': report.ignoredColumns,
  }).filter(([, names]) => names.length > 0)
  return (
    <>
      <Figures
        items={[
          { label: 'New', value: String(created) },
          { label: 'Updated', value: String(updated) },
          { label: 'Same', value: String(unchanged) },
          { label: 'Left out', value: String(badRows), color: badRows > 0 ? 'bad' : undefined },
        ]}
      />
      {newAdmins.length > 0 && (
        <Banner
          icon="key-outline"
          message={`${counted(newAdmins.length, 'new administrator')}, who can see and change everything: ${nameSome(newAdmins)}`}
        />
      )}
      <AccessChanges changes={report.accessChanges} />
      {lists.length > 0 && (
        <Card>
          {lists.map(([label, names]) => (
            <Stack key={label} gap="xs">
              <Text variant="strong">{label}</Text>
              <Text>{nameSome(names)}</Text>
              {names === sampleNames && !done && (
                <Text variant="caption">
                  If any letters look wrong, save the file again as “CSV UTF-8” and choose that one.
                </Text>
              )}
            </Stack>
          ))}
        </Card>
      )}
      {badRows > 0 && (
        <SectionTitle
          title={`${counted(badRows, 'row')} left out`}
          note="Fix the file, and import it again"
        />
      )}
    </>
  )
}
