import type { ListedAnswers } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton } from '../../components/ui'
import { colors, sizes, space } from '../../theme'

export const replaced = <Entry,>(list: Entry[], at: number, entry: Entry) =>
  list.map((old, index) => (index === at ? entry : old))

export const without = <Entry,>(list: Entry[], at: number) =>
  list.filter((_, index) => index !== at)

/** Takes out an option, and keeps the key on the options that it named. */
export const withoutOption = ({ options, correct }: ListedAnswers, removed: number) => ({
  options: without(options, removed),
  correct: correct
    .filter((index) => index !== removed)
    .map((index) => (index > removed ? index - 1 : index)),
})

interface RowButtonProps {
  label: string
  onPress: () => void
}

export const AddRow = (props: RowButtonProps) => (
  <Button variant="link" icon="add" style={rowStyles.add} {...props} />
)

export const RemoveRow = (props: RowButtonProps) => (
  <View style={rowStyles.button}>
    <IconButton plain icon="close" {...props} />
  </View>
)

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  fill: { flex: 1 },
  button: { height: sizes.control, marginRight: -space.md, justifyContent: 'center' },
  section: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  add: { alignSelf: 'flex-start' },
})
