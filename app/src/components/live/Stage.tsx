import { STREAM_PICTURE } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../theme'
import { Button, Icon, Text, type ButtonProps, type IconName } from '../ui'

/** The box that holds the picture of a live class, or what stands in for it. */
export const StageFrame = ({ children }: { children?: ReactNode }) => (
  <View style={styles.frame}>{children}</View>
)

interface StageNoteProps {
  /** Leave it out for a long message: the frame can be as small as 200 by 150. */
  icon?: IconName
  message: string
  action?: ButtonProps
}

/** Goes inside a `StageFrame`, in place of the picture. */
export const StageNote = ({ icon, message, action }: StageNoteProps) => (
  <View role="status" aria-live="polite" style={styles.note}>
    {icon && <Icon name={icon} size={28} color={colors.onNavyMuted} />}
    <Text variant="strong" color="onNavy" centered maxFontSizeMultiplier={1.3}>
      {message}
    </Text>
    {action && <Button variant="accent" compact {...action} />}
  </View>
)

/** Goes inside a `StageFrame`, over one edge of the picture. */
export const StageBar = ({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }) => (
  <View style={[styles.bar, styles[edge]]}>{children}</View>
)

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: STREAM_PICTURE.width / STREAM_PICTURE.height,
    borderRadius: radius.control,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  note: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.navy,
  },
  bar: { position: 'absolute', left: space.sm, right: space.sm, gap: space.sm },
  top: { top: space.sm },
  bottom: { bottom: space.sm, flexDirection: 'row', justifyContent: 'flex-end' },
})
