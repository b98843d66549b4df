import { sum, type RichBlock, type RichCell } from '@hybrid-school/core'
import { useMemo, type ComponentType } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '../../../theme'
import { CELL_PADDING, columnWidths } from './measure'
import { SettingContext, useSetting } from './setting'
import { Sideways } from './Sideways'

interface TableProps {
  rows: RichCell[][]
  reversed: boolean
  Content: ComponentType<{ blocks: RichBlock[] }>
}

const NO_CELL = { isHeader: false, continues: false, blocks: [] }

export function Table({ rows, reversed, Content }: TableProps) {
  const setting = useSetting()
  const widths = columnWidths(rows, setting.size, setting.room)
  // Each column is as wide as its formulae, so none of them scrolls by itself.
  const inCells = useMemo(() => ({ ...setting, room: Infinity }), [setting])

  function cellsOf(row: RichCell[]) {
    const lacking = widths.length - sum(row.map(({ span }) => span))
    let column = 0
    return (lacking > 0 ? [...row, { ...NO_CELL, span: lacking }] : row).map((cell, at) => {
      const width = sum(widths.slice(column, (column += cell.span)))
      return (
        <View
          key={at}
          role={cell.isHeader && cell.blocks.length > 0 ? 'columnheader' : 'cell'}
          style={[
            styles.cell,
            cell.isHeader && styles.header,
            cell.continues && styles.continued,
            { width, flexGrow: width },
          ]}
        >
          <Content blocks={cell.blocks} />
        </View>
      )
    })
  }

  return (
    <Sideways>
      <SettingContext value={inCells}>
        <View role="table" style={styles.table}>
          {rows.map((row, at) => (
            <View key={at} role="row" style={reversed ? styles.reversedRow : styles.row}>
              {cellsOf(row)}
            </View>
          ))}
        </View>
      </SettingContext>
    </Sideways>
  )
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  cell: {
    gap: space.md,
    padding: CELL_PADDING,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.divider },
  continued: { borderTopWidth: 0 },
})
