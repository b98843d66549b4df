import type { ItemType } from '@hybrid-school/core'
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
    <Sheet title="Changed elsewhere" onClose={onClose}>
      <Text color="muted">
        This {type} was saved in another window, on another device or by an administrator after you
        opened it. Nothing has been overwritten. Which version should stand?
      </Text>
      {loading.error && <Banner tone="bad" message={failureMessage(loading.error)} />}
      <Button label="Replace it with mine" onPress={onKeepMine} />
      <Button
        variant="secondary"
        label="Discard mine and load theirs"
        busy={loading.isPending}
        onPress={loading.mutate}
      />
    </Sheet>
  )
}
