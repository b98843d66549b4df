import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { STREAM_PICTURE } from '@hybrid-school/core'
import { useRowRoom } from '../../../components/ui'
import { sizes, space } from '../../../theme'

const SIDE_BY_SIDE_FROM = 600
/** Above the conversation, the picture takes at most this share of the height. */
const PICTURE_SHARE = 0.42
/** With less height than this, as under a keyboard, only the messages and their field are left. */
const CRAMPED_BELOW = 300

interface RoomLayoutProps {
  /** What can wait while there is no room for it. */
  notice: ReactNode
  picture: ReactNode
  /** Shown over a corner of the picture. */
  badge: ReactNode
  controls: ReactNode
  tabs: ReactNode
  children: ReactNode
}

/** Every part keeps its place in the tree, so that turning the phone restarts no video or camera. */
export function RoomLayout({ notice, picture, badge, controls, tabs, children }: RoomLayoutProps) {
  const [whole, setWhole] = useState({ width: 0, height: Infinity })
  const [height, setHeight] = useState<number>()
  const beside = whole.width >= SIDE_BY_SIDE_FROM && whole.width > whole.height
  const cramped = !beside && whole.height < CRAMPED_BELOW
  const { fitsIcon } = useRowRoom()
  const underPicture = controls ? sizes.touch + space.sm : 0
  const pictureHeight = height && (beside ? height - underPicture : height * PICTURE_SHARE)
  const maxWidth = pictureHeight && (pictureHeight * STREAM_PICTURE.width) / STREAM_PICTURE.height

  return (
    <View style={styles.whole} onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout)}>
      <View style={cramped && styles.folded}>{notice}</View>
      <View
        style={[styles.room, beside && styles.row]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {/* Folded away rather than removed: the sound goes on while a student types. */}
        <View style={[styles.front, beside && styles.wider, cramped && styles.folded]}>
          <View style={[styles.picture, { maxWidth }]}>
            {picture}
            <View role="status" style={styles.badge}>
              {badge}
            </View>
          </View>
          {!!controls && (
            <View style={[styles.controls, !fitsIcon && styles.wrapped]}>{controls}</View>
          )}
        </View>
        <View style={[styles.talk, beside && styles.narrower]}>
          {!cramped && tabs}
          {children}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  whole: { flex: 1, marginBottom: space.md },
  room: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row', gap: space.xl },
  front: { gap: space.sm },
  wider: { flex: 5 },
  folded: { height: 0, overflow: 'hidden' },
  picture: { width: '100%', alignSelf: 'center' },
  badge: { position: 'absolute', left: space.sm, bottom: space.sm, maxWidth: '45%' },
  wrapped: { flexWrap: 'wrap' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  talk: { flex: 1, gap: space.sm },
  narrower: { flex: 3, minWidth: 280 },
})
