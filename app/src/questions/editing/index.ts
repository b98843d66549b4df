import { KeywordsField } from './KeywordsField'
import { OptionsField } from './OptionsField'

/**
 * What kinds build their editors from. A kind's file is part of the web app's first load, as several
 * screens use it, so it must not import these.
 */
export const EDITING_PARTS = { KeywordsField, OptionsField }

export type EditingParts = typeof EDITING_PARTS
