import { MAX_PHOTOS, mediaUrlOf, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { pictureQuery } from '../api/media'
import { RichText } from '../components/richText'
import { Banner, Button, confirm, Inline, Stack, Text } from '../components/ui'
import { photoFiles } from '../offline/photos'
import { pickFile, takePhoto } from '../platform/pickFile'
import type { PickedFile } from '../platform/pickFile.types'
import { useAccount, useApi } from '../stores/session'

/** Drawn as any other picture. The device's own file, if it has one, stands in for the server's. */
function Photo({ photoId, number }: { photoId: string; number: number }) {
  const files = photoFiles(useAccount().key)
  const remote = pictureQuery(useApi(), mediaUrlOf(photoId))
  const { data, failureCount } = useQuery({
    ...remote,
    queryFn: async (context) => (await files.read(photoId)) ?? remote.queryFn!(context),
  })
  if (!data && failureCount === 0) return null
  const alt = t('Photo {number}', { number }).replace(/"/g, '&quot;')
  return <RichText html={`<img src="${mediaUrlOf(photoId)}" alt="${alt}" />`} />
}

export const Photos = ({ photos = [] }: { photos?: string[] }) =>
  photos.map((photoId, place) => <Photo key={photoId} photoId={photoId} number={place + 1} />)

interface PhotoFieldProps {
  photos: string[]
  onChange(change: (photos: string[]) => string[]): void
}

export function PhotoField({ photos, onChange }: PhotoFieldProps) {
  const { key, membership } = useAccount()
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<string>()
  const failing = (message: string) => (): never => {
    throw new Error(message)
  }

  async function keep(file: PickedFile | undefined) {
    if (!file) return
    setBusy(true)
    const dataUrl = await import('../platform/shrinkPhoto')
      .then(({ shrinkPhoto }) => shrinkPhoto(file))
      .catch(failing(t('This could not be read as a photo. Take it again.')))
    const photoId = await photoFiles(key)
      .add(dataUrl)
      .catch(failing(t('This device has no room for the photo. Remove a download first.')))
    onChange((before) => [...before, photoId])
  }

  function add(choose: () => Promise<PickedFile | undefined>) {
    setProblem(undefined)
    void choose()
      .then(keep)
      .catch((error: Error) => setProblem(error.message))
      .finally(() => setBusy(false))
  }

  async function remove(photoId: string) {
    const question = {
      title: t('Remove this photo?'),
      confirmLabel: t('Remove'),
      destructive: true,
    }
    if (!(await confirm(question))) return
    onChange((before) => before.filter((id) => id !== photoId))
    await photoFiles(key).remove(photoId).catch(console.warn)
  }

  // Staff meet this field only in a preview.
  const disabled = busy || photos.length >= MAX_PHOTOS || membership.role !== 'student'
  return (
    <Stack gap="sm">
      {photos.map((photoId, place) => (
        <Stack key={photoId} gap="xs">
          <Photo photoId={photoId} number={place + 1} />
          <Button
            variant="link"
            label={t('Remove photo {number}', { number: place + 1 })}
            onPress={() => void remove(photoId)}
          />
        </Stack>
      ))}
      {!!problem && <Banner tone="bad" message={problem} />}
      <Text variant="caption">
        {t('You can write on paper, and add up to {most} photos of it.', { most: MAX_PHOTOS })}
      </Text>
      <Inline>
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label={t('Take a photo')}
          {...{ busy, disabled }}
          onPress={() => add(takePhoto)}
        />
        <Button
          compact
          variant="secondary"
          icon="image-outline"
          label={t('Choose a photo')}
          disabled={disabled}
          onPress={() => add(() => pickFile('picture'))}
        />
      </Inline>
    </Stack>
  )
}
