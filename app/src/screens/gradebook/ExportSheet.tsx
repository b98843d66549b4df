import { joinFacts, t, type Gradebook } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { readGradebookFile, type GradebookChoice } from '../../api/gradebook'
import { Banner, Button, Inline, Row, RowList, Sheet, toast } from '../../components/ui'
import { saveFile } from '../../platform/saveFile'
import { useApi } from '../../stores/session'

interface ExportSheetProps {
  gradebook: Gradebook
  choice: GradebookChoice
  onClose: () => void
}

export function ExportSheet({
  gradebook: { name, term, rows },
  choice,
  onClose,
}: ExportSheetProps) {
  const api = useApi()
  const navigation = useNavigation()
  const title = joinFacts(t('Gradebook'), name, term?.name, choice.subject)
  const saving = useMutation({
    mutationFn: async (format: 'xlsx' | 'csv') =>
      saveFile(await readGradebookFile(api, choice, format, title)),
    onSuccess: (finished) => finished && toast(t('Spreadsheet saved.')),
  })
  const saves = (format: 'xlsx' | 'csv') => ({
    busy: saving.isPending && saving.variables === format,
    onPress: () => saving.mutate(format),
  })
  return (
    <Sheet title={title} onClose={onClose}>
      <RowList>
        <Row
          icon="document-text-outline"
          title={t('Take-home pages')}
          detail={t(
            'A page for each student. {commented} of {count} have your comment: tap a name in the grid to write one.',
            { commented: rows.filter(({ comment }) => comment).length, count: rows.length },
          )}
          onPress={() => {
            onClose()
            navigation.navigate('TakeHome', choice)
          }}
        />
      </RowList>
      <Inline>
        <Button
          grow
          variant="secondary"
          icon="grid-outline"
          label={t('Excel (.xlsx)')}
          {...saves('xlsx')}
        />
        <Button grow variant="secondary" label={t('CSV')} {...saves('csv')} />
      </Inline>
      {saving.error && <Banner tone="bad" message={failureMessage(saving.error)} />}
    </Sheet>
  )
}
