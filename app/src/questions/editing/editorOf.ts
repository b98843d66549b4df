import { QuestionKind } from '@hybrid-school/core'
import { viewsOf } from '../registry'
import * as parts from './parts'

// Only the editor's screen may import this folder, which keeps it out of the web app's first load.
// Each is made once: a component that was made again would lose its state, and the caret.
const EDITORS = new Map(QuestionKind.options.map((kind) => [kind, viewsOf({ kind }).editor(parts)]))

export const editorOf = ({ kind }: { kind: QuestionKind }) => EDITORS.get(kind)!
