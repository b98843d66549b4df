import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '../../theme'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useRowRoom } from './useRowRoom'

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const

interface CheckRowProps {
  label: string
  detail?: string
  checked: boolean
  onChange: (checked: boolean) => void
  kind?: keyof typeof MARKS
  disabled?: boolean
  trailing?: ReactNode
}

export function CheckRow({
  label,
  detail,
  checked,
  onChange,
  kind = 'checkbox',
  disabled,
  trailing,
}: CheckRowProps) {
  const { cramped } = useRowRoom()
  return (
    <Tappable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(kind === 'radio' || !checked)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Icon
        name={MARKS[kind][checked ? 'on' : 'off']}
        size={24}
        color={checked ? colors.navy : colors.muted}
      />
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
        {cramped && !!trailing && <View style={styles.wrapped}>{trailing}</View>}
      </View>
      {!cramped && trailing}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  wrapped: { alignItems: 'flex-start', marginTop: space.xs },
  disabled: { opacity: 0.55 },
})
