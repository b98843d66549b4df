import { StyleSheet, View } from 'react-native'
import { Button, IconButton } from '../../components/ui'
import { sizes, space } from '../../theme'

export const replaced = <Entry,>(list: Entry[], at: number, entry: Entry) =>
  list.map((old, index) => (index === at ? entry : old))

interface RowButtonProps {
  label: string
  onPress: () => void
}

export const AddRow = (props: RowButtonProps) => (
  <Button variant="link" icon="add" style={rowStyles.add} {...props} />
)

export const RemoveRow = (props: RowButtonProps) => (
  <View style={rowStyles.remove}>
    <IconButton plain icon="close" {...props} />
  </View>
)

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  fill: { flex: 1 },
  remove: { height: sizes.control, marginRight: -space.md, justifyContent: 'center' },
  add: { alignSelf: 'flex-start' },
})
