import { formatBytes, joinFacts, phrase, t, type Block } from '@hybrid-school/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { ApiFailure } from '../../api/failure'
import { fetchMediaInfo, mediaInfoQuery } from '../../api/media'
import { useLocalMedia } from '../../offline/downloads/hooks'
import { openFile } from '../../platform/openFile'
import { useApi } from '../../stores/session'
import { Banner, Button, Card, Row, Skeleton } from '../ui'
import { MediaUnavailable, NoMediaYet } from './MediaUnavailable'

const CANNOT_OPEN = phrase(
  'This file could not be opened. The device may need an app for its type.',
)

interface FileBlockProps {
  block: Pick<Block, 'mediaUrl'>
  onOpened?(): void
}

export function FileBlock({ block: { mediaUrl }, onOpened }: FileBlockProps) {
  if (!mediaUrl) return <NoMediaYet kind="file" />
  return <FileCard key={mediaUrl} mediaUrl={mediaUrl} onOpened={onOpened} />
}

function FileCard({ mediaUrl, onOpened }: { mediaUrl: string; onOpened?(): void }) {
  const api = useApi()
  const local = useLocalMedia(mediaUrl)
  const remote = useQuery({ ...mediaInfoQuery(api, mediaUrl), enabled: local === null })
  const opening = useMutation({
    async mutationFn() {
      if (local) return openFile(local)
      // The link that came with the name may have expired since.
      const info = await fetchMediaInfo(api, mediaUrl)
      return openFile({ ...info, uri: api.url(info.url) })
    },
    onSuccess: () => onOpened?.(),
  })

  const file = local ?? remote.data
  if (!file && remote.failureReason) {
    return <MediaUnavailable kind="file" error={remote.failureReason} onRetry={remote.refetch} />
  }
  if (!file) return <Skeleton rows={1} />
  const { error } = opening
  return (
    <Card>
      <Row
        icon={file.contentType.startsWith('image/') ? 'image-outline' : 'document-text-outline'}
        title={file.filename}
        detail={joinFacts(formatBytes(file.bytes), !!local && t('On this device'))}
      />
      {error && (
        <Banner tone="bad" message={error instanceof ApiFailure ? error.message : t(CANNOT_OPEN)} />
      )}
      <Button
        label={t('Open file')}
        icon="open-outline"
        variant="secondary"
        busy={opening.isPending}
        onPress={() => opening.mutate()}
      />
    </Card>
  )
}
