import { t, type Gradebook } from '@hybrid-school/core'

export const clashesIn = ({ rows }: Gradebook) =>
  rows.flatMap(({ studentId, cells }) =>
    cells.filter(({ clash }) => clash).map(({ itemId }) => ({ studentId, itemId })),
  )

export const describeClashes = (count: number) =>
  t(
    '{count, plural, one {# paper mark clashes} other {# paper marks clash}} with work that arrived later.',
    { count },
  )
