import { Editor } from './Editor'
import type { HeavyParts } from './parts'
import type { EditorProps } from './types'

const PARTS: HeavyParts = { maths: () => import('./maths'), pasting: () => import('./pasting') }

export default function EditorPage(props: EditorProps) {
  return <Editor {...props} parts={PARTS} />
}
