import type { QuestionKind } from '@hybrid-school/core'
import { multi, single } from './choice'
import { cloze } from './cloze'
import { essay } from './essay'
import type { KindEditor } from './kind'
import { match } from './match'
import { order } from './order'
import { numeric, short } from './typed'

// Only the editor's screen may import this folder, which keeps it out of the web app's first load.
const KINDS = { single, multi, numeric, short, cloze, match, order, essay }

/** The cast holds as long as a kind's form is given only questions of that kind. */
export const editorOf = ({ kind }: { kind: QuestionKind }) =>
  KINDS[kind] as unknown as KindEditor<QuestionKind, Record<string, unknown>>
