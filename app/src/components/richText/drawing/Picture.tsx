import { mediaIdOf, t, type RichPicture } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { isOffline } from '../../../api/failure'
import { pictureQuery } from '../../../api/media'
import { useLocalMedia } from '../../../offline/downloads/hooks'
import { useApi } from '../../../stores/session'
import { colors, radius, space } from '../../../theme'
import { Button, Icon, Tappable, Text } from '../../ui'
import { PictureZoom, type Size } from './PictureZoom'
import { useSetting } from './setting'

/** A tall picture leaves room on the screen for the question that it belongs to. */
const TALLEST = 420
const UNKNOWN_SIZE: Size = { width: 240, height: 160 }

/** Its description stands in for it, so that a student knows what they are missing. */
function MissingPicture({ alt, why, onRetry }: { alt: string; why: string; onRetry?(): void }) {
  const { inControl } = useSetting()
  return (
    <View style={styles.missing}>
      <Icon name="image-outline" color={colors.muted} />
      {!!alt && <Text centered>{alt}</Text>}
      <Text variant="caption" centered>
        {why}
      </Text>
      {onRetry && !inControl && <Button variant="link" label={t('Retry')} onPress={onRetry} />}
    </View>
  )
}

function UploadedPicture({ picture }: { picture: RichPicture }) {
  const { mediaUrl, alt, width, height } = picture
  const { inControl } = useSetting()
  const local = useLocalMedia(mediaUrl)
  const remote = useQuery({ ...pictureQuery(useApi(), mediaUrl), enabled: local === null })
  const uri = local?.uri ?? remote.data
  const error = uri ? null : remote.failureReason
  const [natural, setNatural] = useState<Size | 'failed'>()
  const [zoomed, setZoomed] = useState(false)
  const isUnmeasured = natural === undefined

  useEffect(() => {
    if (!uri || !isUnmeasured) return
    const measured = (width: number, height: number) => setNatural({ width, height })
    Image.getSize(uri, measured, () => setNatural('failed'))
  }, [uri, isUnmeasured])

  if (error || natural === 'failed') {
    const why = isOffline(error)
      ? t('This picture is not on this device. It will show when you have a connection.')
      : t('This picture could not be opened.')
    const again = () => void remote.refetch().then(() => setNatural(undefined))
    return <MissingPicture alt={alt} why={why} onRetry={again} />
  }

  const shape = natural ?? (width && height ? { width, height } : UNKNOWN_SIZE)
  const aspectRatio = shape.width / shape.height
  const frame = [styles.frame, { width: Math.min(width ?? shape.width, TALLEST * aspectRatio) }]
  const label = alt || t('Picture')
  const image = (
    <View
      role="img"
      accessible={inControl}
      aria-label={label}
      style={[styles.paper, { aspectRatio }]}
    >
      {!!uri && <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.fill} />}
    </View>
  )
  if (inControl || !uri || !natural) return <View style={frame}>{image}</View>
  return (
    <>
      <Tappable
        aria-label={t('{description}. Enlarge the picture', { description: label })}
        onPress={() => setZoomed(true)}
        style={frame}
      >
        {image}
      </Tappable>
      {zoomed && (
        <PictureZoom {...{ uri, label }} size={natural} onClose={() => setZoomed(false)} />
      )}
    </>
  )
}

export function Picture({ picture }: { picture: RichPicture }) {
  if (mediaIdOf(picture.mediaUrl)) return <UploadedPicture picture={picture} />
  const why = t('This picture has not been uploaded, so it is not shown.')
  return <MissingPicture alt={picture.alt} why={why} />
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', alignSelf: 'center' },
  paper: {
    width: '100%',
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { width: '100%', height: '100%' },
  missing: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
  },
})
