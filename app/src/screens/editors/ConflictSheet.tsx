import { t, type ItemType } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { Banner, Button, Sheet, Text } from '../../components/ui'

interface ConflictSheetProps {
  type: ItemType
  onKeepMine: () => void
  onUseTheirs: () => Promise<void>
  onClose: () => void
}

export function ConflictSheet({ type, onKeepMine, onUseTheirs, onClose }: ConflictSheetProps) {
  const loading = useMutation({ mutationFn: onUseTheirs, onSuccess: onClose })
  return (
    <Sheet title={t('Changed elsewhere')} onClose={onClose}>
      <Text color="muted">
        {type === 'test'
          ? t(
              'This test was saved in another window, on another device or by an administrator after you opened it. Nothing has been overwritten. Which version should stand?',
            )
          : t(
              'This class was saved in another window, on another device or by an administrator after you opened it. Nothing has been overwritten. Which version should stand?',
            )}
      </Text>
      {loading.error && <Banner tone="bad" message={failureMessage(loading.error)} />}
      <Button label={t('Replace it with mine')} onPress={onKeepMine} />
      <Button
        variant="secondary"
        label={t('Discard mine and load theirs')}
        busy={loading.isPending}
        onPress={loading.mutate}
      />
    </Sheet>
  )
}
