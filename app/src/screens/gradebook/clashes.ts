import { t, type Gradebook } from '@hybrid-school/core'

/** Those that this teacher can settle. */
export const clashesIn = ({ rows, columns }: Gradebook) =>
  rows.flatMap(({ studentId, cells }) =>
    cells
      .filter(({ clash }, at) => clash && !columns[at]!.private)
      .map(({ itemId }) => ({ studentId, itemId })),
  )

export const describeClashes = (count: number) =>
  t(
    '{count, plural, one {# paper mark clashes} other {# paper marks clash}} with work that arrived later.',
    { count },
  )
