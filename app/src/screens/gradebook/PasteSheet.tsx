import { t, type MarkSheet } from '@hybrid-school/core'
import { useMemo, useState } from 'react'
import { Banner, Button, Sheet, TextField } from '../../components/ui'
import { readPaste, type TypedScores } from './paperMarksModel'

interface PasteSheetProps {
  sheet: MarkSheet
  onPaste: (typed: Map<string, TypedScores>) => void
  onClose: () => void
}

export function PasteSheet({ sheet, onPaste, onClose }: PasteSheetProps) {
  const [text, setText] = useState('')
  const read = useMemo(() => (text.trim() ? readPaste(text, sheet) : undefined), [text, sheet])
  const count = read?.typed.size ?? 0
  return (
    <Sheet
      title={t('Paste marks')}
      onClose={onClose}
      footer={
        <Button
          grow
          disabled={count === 0}
          label={t(
            '{count, plural, =0 {Fill in} one {Fill in # student} other {Fill in # students}}',
            { count },
          )}
          onPress={() => read && onPaste(read.typed)}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t('Marks from a spreadsheet')}
        hint={t(
          'A line for each student: their name, then a score for each question. Nothing is saved yet.',
        )}
        value={text}
        onChangeText={setText}
      />
      {!!read?.problems.length && <Banner tone="bad" message={read.problems.join('\n')} />}
    </Sheet>
  )
}
