import { t, type IssuedCards } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'
import { Button, Page, Text, toast } from '../../components/ui'
import { clearLeftovers } from '../../platform/leftovers'
import { PdfView } from '../../platform/PdfView'
import { printFile, saveFile } from '../../platform/saveFile'
import type { HandOver, MadeFile } from '../../platform/saveFile.types'

interface NewCardsProps {
  items: IssuedCards['items']
  file: MadeFile
  onDone: () => void
}

/** The sheet, which goes to the printer at once. No copy of it stays on the device. */
export function NewCards({ items, file, onDone }: NewCardsProps) {
  const failed = useCallback(() => toast(t('That failed. Try again.'), 'bad'), [])
  const { mutate: hand } = useMutation({
    mutationFn: (handOver: HandOver) => handOver(file),
    onError: failed,
    gcTime: 0,
  })
  useEffect(() => {
    hand(printFile)
    return clearLeftovers
  }, [hand])

  return (
    <Page
      narrow
      scroll={false}
      title={t('{count, plural, one {New card} other {# new cards}}', { count: items.length })}
      action={<Button compact variant="secondary" label={t('Done')} onPress={onDone} />}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t(/* translators: a verb */ 'Download')}
            onPress={() => hand(saveFile)}
          />
          <Button
            grow
            label={t(/* translators: a verb */ 'Print')}
            onPress={() => hand(printFile)}
          />
        </>
      }
    >
      <Text color="muted">{t('Print this before you leave. It cannot be shown again.')}</Text>
      {items.length === 1 && (
        <Text variant="strong" selectable>
          {items[0]!.code}
        </Text>
      )}
      <PdfView file={file} onError={failed} />
    </Page>
  )
}
