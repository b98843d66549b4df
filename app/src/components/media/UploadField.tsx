import {
  formatBytes,
  joinFacts,
  MAX_UPLOAD_BYTES,
  phrase,
  t,
  type MediaInfo,
  type Phrase,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { failureMessage } from '../../api/failure'
import { mediaInfoQuery } from '../../api/media'
import { KeepAwake } from '../../platform/KeepAwake'
import { useApi } from '../../stores/session'
import { Banner, Button, Inline, ProgressBar, Row, Stack, Text } from '../ui'
import { useUpload } from './useUpload'

const CONVERSION_POLL_MS = 3000
const ICONS = { video: 'videocam-outline', file: 'document-text-outline' } as const

const WARNINGS: Partial<Record<MediaInfo['state'], Phrase>> = {
  noConverter: phrase(
    'Students get this video at full size, and it may not play on every phone. Ask whoever runs the server to install ffmpeg.',
  ),
  conversionFailed: phrase(
    'A small copy could not be made. Students get this video at full size, and it may not play on every phone.',
  ),
}

type BlockMedia = keyof typeof ICONS

interface UploadFieldProps {
  kind: BlockMedia
  mediaUrl?: string | null
  /** Called once an upload has finished. Until then the block keeps what it had. */
  onChange(mediaUrl: string): void
  onPendingChange(pending: boolean): void
}

export function UploadField({ kind, mediaUrl, onChange, onPendingChange }: UploadFieldProps) {
  const { file, sentBytes, problem, choose, retry, cancel } = useUpload(kind, onChange)
  const pending = file !== undefined
  const tellPending = useEffectEvent(onPendingChange)
  useEffect(() => {
    if (!pending) return
    tellPending(true)
    return () => tellPending(false)
  }, [pending])

  return (
    <Stack gap="sm">
      {file ? (
        <Row
          icon="cloud-upload-outline"
          title={file.name}
          detail={joinFacts(
            problem ? t('Stopped') : t('Uploading'),
            t('{size} of {wholeSize}', {
              size: formatBytes(sentBytes),
              wholeSize: formatBytes(file.bytes),
            }),
          )}
        >
          <ProgressBar
            percent={(sentBytes / file.bytes) * 100}
            label={t('Upload of {filename}', { filename: file.name })}
          />
        </Row>
      ) : (
        !!mediaUrl && <Uploaded kind={kind} mediaUrl={mediaUrl} />
      )}
      {pending && !problem && <KeepAwake />}
      {!!problem && <Banner tone="bad" message={problem} />}
      {file ? (
        <Inline>
          {!!problem && <Button compact label={t('Retry upload')} onPress={retry} />}
          <Button compact variant="secondary" label={t('Cancel upload')} onPress={cancel} />
        </Inline>
      ) : (
        <Inline>
          <Button
            compact
            variant="secondary"
            icon="cloud-upload-outline"
            label={
              mediaUrl
                ? t('{kind, select, video {Replace video} other {Replace file}}', { kind })
                : t('{kind, select, video {Choose a video} other {Choose a file}}', { kind })
            }
            onPress={choose}
          />
          <Text variant="caption">
            {t('Up to {size}', { size: formatBytes(MAX_UPLOAD_BYTES[kind]) })}
          </Text>
        </Inline>
      )}
    </Stack>
  )
}

function describeUpload({ state, bytes }: MediaInfo) {
  if (state === 'uploading') return t('This upload did not finish. Choose it again.')
  if (state === 'converting') return t('Uploaded · Making a small copy for phones')
  return t('Uploaded · Students download {size}', { size: formatBytes(bytes) })
}

function Uploaded({ kind, mediaUrl }: { kind: BlockMedia; mediaUrl: string }) {
  const { data, failureReason } = useQuery({
    ...mediaInfoQuery(useApi(), mediaUrl),
    refetchInterval: ({ state }) => state.data?.state === 'converting' && CONVERSION_POLL_MS,
  })
  const warning = data && WARNINGS[data.state]
  const unknown = failureReason ? failureMessage(failureReason) : undefined
  return (
    <>
      <Row
        icon={ICONS[kind]}
        title={
          data?.filename ?? t('{kind, select, video {Your video} other {Your file}}', { kind })
        }
        detail={data ? describeUpload(data) : unknown}
      />
      {!!warning && <Banner icon="warning-outline" message={t(warning)} />}
    </>
  )
}
