import { useRef, useState } from 'react'

interface Rows {
  count: number
  /** How many there must be, and may be. */
  range: [least: number, most: number]
  /** Fields in a row that Enter goes through. */
  columns?: number
  locked?: boolean
  lastIsBlank: boolean
  add(): void
  remove(row: number): void
  onDone?(): void
}

/**
 * Lets a list be written without leaving the keyboard. Enter goes to the next field, and adds a row
 * after the last; in an empty last row, it takes that row away and ends the question.
 */
export function useRows({ count, range: [least, most], columns = 1, locked, ...rows }: Rows) {
  const fields = useRef<({ focus(): void } | null)[]>([])
  const [added, setAdded] = useState<number>()
  // A rich field keeps its own history, so it must not be handed the text of the row below.
  const [removals, setRemovals] = useState(0)
  const canAdd = !locked && count < most
  const canRemove = !locked && count > least

  function add() {
    setAdded(count * columns)
    rows.add()
  }

  function remove(row: number) {
    setAdded(undefined)
    setRemovals(removals + 1)
    rows.remove(row)
  }

  function enter(row: number, place: number) {
    if (row === count - 1 && rows.lastIsBlank) {
      if (!canRemove) return
      remove(row)
      rows.onDone?.()
    } else if (place + 1 < count * columns) fields.current[place + 1]?.focus()
    else if (canAdd) add()
  }

  function field(row: number, column = 0) {
    const place = row * columns + column
    return {
      ref: (field: { focus(): void } | null) => void (fields.current[place] = field),
      autoFocus: place === added,
      onSubmitEditing: () => enter(row, place),
    }
  }

  return { canAdd, canRemove, add, remove, field, keyOf: (id: number) => `${removals} ${id}` }
}
