import { Editor } from './Editor'
import type { EditorProps, HeavyParts } from './types'

const PARTS: HeavyParts = { maths: () => import('./maths'), pasting: () => import('./pasting') }

export default function EditorPage(props: EditorProps) {
  return <Editor {...props} parts={PARTS} />
}
