import type { QuestionKind } from '@hybrid-school/core'
import { multi, single } from './choice'
import { cloze } from './cloze'
import { essay } from './essay'
import type { ViewsOf } from './kind'
import { match } from './match'
import { order } from './order'
import { numeric, short } from './typed'

/** Every kind that core knows. */
const KINDS = { single, multi, numeric, short, cloze, match, order, essay }

/** The cast holds as long as a kind's views are given only questions of that kind. */
export const viewsOf = ({ kind }: { kind: QuestionKind }) =>
  KINDS[kind] as ViewsOf<QuestionKind, Record<string, unknown>>
