import type { Question, QuestionKind, ShownQuestion } from '@hybrid-school/core'
import { essay } from './essay'
import type { KindViews } from './kind'
import { multi } from './multi'
import { single } from './single'

/** Every kind that core knows. */
const KINDS: Record<QuestionKind, object> = { single, multi, essay }

type AnyViews = KindViews<Question, ShownQuestion, Record<string, unknown>>

/** The cast holds as long as a kind's views are given only questions of that kind. */
export const viewsOf = ({ kind }: { kind: QuestionKind }) => KINDS[kind] as AnyViews
