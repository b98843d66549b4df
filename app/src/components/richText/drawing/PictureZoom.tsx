import { t } from '@hybrid-school/core'
import { useState } from 'react'
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, space } from '../../../theme'
import { IconButton, Text } from '../../ui'

const MOST_ZOOM = 4

export interface Size {
  width: number
  height: number
}

interface PictureZoomProps {
  uri: string
  label: string
  size: Size
  onClose(): void
}

/** A picture over the whole screen. Buttons enlarge it, so that one finger or a keyboard is enough. */
export function PictureZoom({ uri, label, size, onClose }: PictureZoomProps) {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 })
  const [zoom, setZoom] = useState(1)
  const scale = zoom * Math.min(stage.width / size.width, stage.height / size.height)
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }
  return (
    <Modal
      statusBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <View style={[styles.screen, clear]}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t(/* translators: a verb */ 'Close')} onPress={onClose} />
          <View style={styles.fill} />
          <IconButton
            repeatable
            icon="remove"
            label={t('Zoom out')}
            disabled={zoom <= 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            repeatable
            icon="add"
            label={t('Zoom in')}
            disabled={zoom >= MOST_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
        </View>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.centre}>
              <Image
                aria-label={label}
                source={{ uri }}
                style={{ width: size.width * scale, height: size.height * scale }}
              />
            </ScrollView>
          </ScrollView>
        </View>
        <Text centered numberOfLines={3} style={styles.caption}>
          {label}
        </Text>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: { flexDirection: 'row', gap: space.sm, padding: space.md },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexShrink: 0, padding: space.md },
})
