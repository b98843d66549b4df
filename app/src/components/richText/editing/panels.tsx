import { isAllowedLink, phrase, t, type Phrase } from '@hybrid-school/core'
import type { ChainedCommands, Editor } from '@tiptap/react'
import { useState, type KeyboardEvent } from 'react'
import { keepFocus } from './Toolbar'

/** Enter and Escape end a panel's one-line input. */
const endingWith = (done: () => void) => (event: KeyboardEvent) => {
  if (event.key !== 'Enter' && event.key !== 'Escape') return
  event.preventDefault()
  done()
}

const TABLE_ACTIONS: [Phrase, (chain: ChainedCommands) => ChainedCommands][] = [
  [phrase('Add row'), (chain) => chain.addRowAfter()],
  [phrase('Add column'), (chain) => chain.addColumnAfter()],
  [phrase('Remove row'), (chain) => chain.deleteRow()],
  [phrase('Remove column'), (chain) => chain.deleteColumn()],
  [phrase('Remove table'), (chain) => chain.deleteTable()],
  [
    phrase('Write below'),
    (chain) =>
      chain.command(({ state: { selection }, commands }) =>
        commands.insertContentAt(selection.$from.after(1), { type: 'paragraph' }),
      ),
  ],
]

export const TablePanel = ({ editor }: { editor: Editor }) => (
  <div className="panel row" role="group" aria-label={t('Table')}>
    {TABLE_ACTIONS.map(([label, apply]) => (
      <button
        key={label.text}
        type="button"
        onMouseDown={keepFocus}
        onClick={() => apply(editor.chain().focus()).run()}
      >
        {t(label)}
      </button>
    ))}
  </div>
)

export const PicturePanel = ({ onPick }: { onPick: (source: 'picture' | 'camera') => void }) => (
  <div className="panel row" role="group" aria-label={t('Picture')}>
    <button type="button" autoFocus onClick={() => onPick('picture')}>
      {t('Choose a picture')}
    </button>
    <button type="button" onClick={() => onPick('camera')}>
      {t('Take a photo')}
    </button>
  </div>
)

interface DescriptionPanelProps {
  isSound: boolean
  words: string
  onChange: (words: string) => void
  onRemove: () => void
  onDone: () => void
}

export const DescriptionPanel = ({ isSound, words, onChange, ...on }: DescriptionPanelProps) => (
  <div className="panel">
    <label>
      {isSound
        ? t('Name of the sound clip')
        : t('Describe the picture, for those who cannot see it')}
      <input
        autoFocus
        dir="auto"
        defaultValue={words}
        onChange={({ target }) => onChange(target.value)}
        onKeyDown={endingWith(on.onDone)}
      />
    </label>
    <div className="row">
      <button type="button" className="main" onClick={on.onDone}>
        {t('Done')}
      </button>
      <button type="button" onClick={on.onRemove}>
        {t('Remove')}
      </button>
    </div>
  </div>
)

export function LinkPanel({ editor, onDone }: { editor: Editor; onDone: () => void }) {
  const [address, setAddress] = useState<string>(editor.getAttributes('link').href ?? '')
  const [refused, setRefused] = useState(false)

  function finish() {
    const text = address.trim()
    const href = /^[a-z]+:/i.test(text) ? text : `https://${text}`
    if (text && (/\s/.test(href) || !isAllowedLink(href))) return setRefused(true)
    const chain = editor.chain().focus().extendMarkRange('link')
    if (!text) chain.unsetLink()
    else if (!editor.state.selection.empty || editor.isActive('link')) chain.setLink({ href })
    else chain.insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] })
    chain.run()
    onDone()
  }

  return (
    <div className="panel">
      <label>
        {t('Web address, or nothing for no link')}
        <input
          autoFocus
          inputMode="url"
          autoCapitalize="none"
          value={address}
          onChange={({ target }) => setAddress(target.value)}
          onKeyDown={endingWith(finish)}
        />
      </label>
      {refused && <p role="alert">{t('Enter the address of a web page, with no spaces.')}</p>}
      <div className="row">
        <button type="button" className="main" onClick={finish}>
          {t('Done')}
        </button>
      </div>
    </div>
  )
}
