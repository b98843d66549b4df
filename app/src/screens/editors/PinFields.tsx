import { formatMoment, parseMoment, t } from '@hybrid-school/core'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { VideoBlock } from '../../components/media/VideoBlock'
import { Button, PickerField, TextField } from '../../components/ui'
import type { ItemValues, PartValues } from './formModel'

interface PinFieldsProps {
  pin: PartValues['pin']
  error: string | undefined
  onChange(pin: PartValues['pin']): void
}

/** Whether a class's question is asked inside one of its videos, and at which moment. */
export function PinFields({ pin, error, onChange }: PinFieldsProps) {
  const parts = useWatch<ItemValues, 'parts'>({ name: 'parts' })
  const [watching, setWatching] = useState(false)
  const videos = parts.flatMap(({ id, type }, index) =>
    type === 'video'
      ? { value: id, label: t('Inside the video of part {number}', { number: index + 1 }) }
      : [],
  )
  if (videos.length === 0) return null
  const video = parts.find(({ id }) => id === pin?.blockId)
  return (
    <>
      <PickerField
        label={t('Where it is asked')}
        options={[{ value: '', label: t('On a page of its own') }, ...videos]}
        value={pin?.blockId ?? ''}
        disabled={watching}
        onChange={(blockId) => onChange(blockId ? { blockId, moment: pin?.moment ?? '' } : null)}
      />
      {pin && (
        <TextField
          label={t('Pause the video at')}
          hint={t('Minutes and seconds, such as 1:30.')}
          value={pin.moment}
          onChangeText={(moment) => onChange({ ...pin, moment })}
          error={error}
        />
      )}
      {pin && !!video?.mediaUrl && (
        <>
          {watching && (
            <VideoBlock
              block={video}
              startAt={parseMoment(pin.moment)}
              onPlayback={({ to }) => onChange({ ...pin, moment: formatMoment(to) })}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={watching ? t('Use this moment') : t('Find the moment in the video')}
            onPress={() => setWatching(!watching)}
          />
        </>
      )}
    </>
  )
}
