import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, sheetOf, space, tones, type ColorName, type Tone } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useRowRoom } from './useRowRoom'

export interface RowProps {
  title: string
  /** A word that places the row, shown above its title and read after it. */
  eyebrow?: string
  detail?: string
  detailColor?: ColorName
  icon?: IconName
  tone?: Tone
  onPress?: () => void
  /** A badge or a figure. It replaces the chevron. */
  trailing?: ReactNode
  /** A control of its own, kept outside the row's tap target. */
  action?: ReactNode
  /** Under the detail, such as a progress bar. */
  children?: ReactNode
}

export function Row({
  title,
  detail,
  icon,
  tone = 'accent',
  onPress,
  trailing,
  action,
  ...props
}: RowProps) {
  const { cramped, fitsIcon } = useRowRoom()
  const heading = <Text variant="strong">{title}</Text>
  const content = (
    <>
      {icon && fitsIcon && (
        <View style={[styles.tile, fills[tone]]}>
          <Icon name={icon} color={tones[tone].text} />
        </View>
      )}
      <View style={styles.words}>
        {props.eyebrow ? (
          <View style={styles.titles}>
            {heading}
            <Text variant="label" color="accentText">
              {props.eyebrow}
            </Text>
          </View>
        ) : (
          heading
        )}
        {!!detail && (
          <Text variant={props.detailColor ? 'label' : 'caption'} color={props.detailColor}>
            {detail}
          </Text>
        )}
        {cramped && !!trailing && <View style={styles.wrapped}>{trailing}</View>}
        {!!props.children && <View style={styles.extra}>{props.children}</View>}
      </View>
      {!cramped && !!trailing && <View style={styles.trailing}>{trailing}</View>}
      {onPress && !trailing && !action && (
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      )}
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  )
}

const fills = sheetOf(tones, ({ fill }) => ({ backgroundColor: fill }))
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flexDirection: 'column-reverse' },
  words: { flex: 1, gap: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: space.xs },
  wrapped: { alignItems: 'flex-start', gap: space.xs, marginTop: space.xs },
  extra: { marginTop: space.xs, gap: space.xs },
})
