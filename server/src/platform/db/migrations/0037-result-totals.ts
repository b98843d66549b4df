import { nullable, text, type Migration } from '../migration'

/** Rows that are there already are left null: a network has millions, and they read well without it. */
export const resultTotals: Migration = (schema) =>
  schema.addColumn('results', 'totals', nullable(text))
