import { formulaeIn } from '@hybrid-school/core'
import { useOnline } from '../../api/connectivity'
import { EditorBox } from './EditorBox'
import { RichText } from './RichText'

/** What this student wrote. The server draws formulae for readers; with no connection, the editor does. */
export function OwnWriting({ label, html }: { label: string; html: string }) {
  const online = useOnline()
  if (online || formulaeIn([html]).length === 0) return <RichText isEssay html={html} />
  return <EditorBox use="reading" label={label} value={html} />
}
