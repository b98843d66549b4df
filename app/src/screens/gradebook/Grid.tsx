import { t, type Gradebook } from '@hybrid-school/core'
import { startTransition, useCallback, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useWideLayout } from '../../components/ui'
import { TwoWayScroll } from '../../platform/TwoWayScroll'
import { colors, radius, space, TEXT_SCALE } from '../../theme'
import { Cell, ColumnHeading, Corner, MOST_GROWTH, StudentHeading, type Metrics } from './gridCells'
import { drawnRange, HEADING, placeAfter, placeIn, scrolledTo, type Place } from './gridModel'

function useMetrics(): Metrics {
  const wide = useWideLayout()
  const scale = Math.min(useWindowDimensions().fontScale * TEXT_SCALE, MOST_GROWTH)
  return useMemo(() => {
    const grown = (size: number) => Math.round(size * Math.max(scale, 1))
    return {
      nameWidth: grown(wide ? 200 : 116),
      cellWidth: grown(wide ? 92 : 70),
      headingHeight: grown(80),
      rowHeight: grown(wide ? 50 : 56),
    }
  }, [wide, scale])
}

interface GridProps {
  gradebook: Gradebook
  /** A cell, a student, an item, or with neither the whole group. It must not change between draws. */
  onOpen: (opened: { studentId?: string; itemId?: string }) => void
}

/** Students by items. Only what is in view is drawn, so its size costs nothing. */
export function Grid({ gradebook, onOpen }: GridProps) {
  const { rows, columns } = gradebook
  const metrics = useMetrics()
  const { nameWidth, cellWidth, headingHeight, rowHeight } = metrics
  const window = useWindowDimensions()
  const [firstRow, setFirstRow] = useState(0)
  const [firstColumn, setFirstColumn] = useState(0)
  const [chosen, choose] = useState<Place>({ row: 0, column: 0 })

  const size = { row: rows.length, column: columns.length }
  const active = placeIn(size, chosen)
  // The window is a little larger than the grid, which spares measuring it.
  const rowsInView = Math.ceil((window.height - headingHeight) / rowHeight)
  const columnsInView = Math.ceil((window.width - nameWidth) / cellWidth)
  const drawnRows = drawnRange(firstRow, rowsInView, rows.length, active.row)
  const drawnColumns = drawnRange(firstColumn, columnsInView, columns.length, active.column)

  const open = useCallback(
    (place: Place) => {
      choose(place)
      onOpen({ studentId: rows[place.row]?.studentId, itemId: columns[place.column]?.itemId })
    },
    [onOpen, rows, columns],
  )
  const at = (row: number, column: number) => ({
    ...{ row, column, metrics, onOpen: open },
    active: row === active.row && column === active.column,
  })

  function onKey(key: string, withControl: boolean) {
    const next = placeAfter(active, key, withControl, Math.ceil(rowsInView / 2))
    if (next) choose(placeIn(size, next))
    return next !== undefined
  }

  const content = { width: columns.length * cellWidth, height: rows.length * rowHeight }
  return (
    <View style={styles.frame}>
      <TwoWayScroll
        label={t('Marks by student. The arrow keys move, and Enter opens.')}
        content={content}
        frozen={{ width: nameWidth, height: headingHeight }}
        onKey={onKey}
        // New cells are drawn in slices between frames, so that drawing never holds up a scroll.
        onScroll={({ x, y }) =>
          startTransition(() => {
            setFirstColumn(scrolledTo(x, cellWidth))
            setFirstRow(scrolledTo(y, rowHeight))
          })
        }
        corner={<Corner gradebook={gradebook} {...at(HEADING, HEADING)} />}
        top={
          <View style={styles.top}>
            {drawnColumns.map((column) => (
              <ColumnHeading key={column} item={columns[column]!} {...at(HEADING, column)} />
            ))}
          </View>
        }
        side={drawnRows.map((row) => (
          <StudentHeading key={row} student={rows[row]!} {...at(row, HEADING)} />
        ))}
      >
        {drawnRows.flatMap((row) =>
          drawnColumns.map((column) => (
            <Cell
              key={`${row} ${column}`}
              cell={rows[row]!.cells[column]!}
              item={columns[column]!}
              name={rows[row]!.displayName}
              {...at(row, column)}
            />
          )),
        )}
      </TwoWayScroll>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: { flex: 1, backgroundColor: colors.navy },
})
