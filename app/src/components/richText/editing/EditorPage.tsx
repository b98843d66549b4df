'use dom'

import {
  readCataloguesWith,
  setLocale,
  type Catalogue,
  type TranslatedLocale,
} from '@hybrid-school/core'
import { Editor } from './Editor'
import type { HeavyParts } from './parts'
import type { EditorProps } from './types'

// Expo's export renames a web view's scripts, and its `import()` would ask for their old names.
const PARTS: HeavyParts = {
  maths: async () => require('./maths'),
  pasting: async () => require('./pasting'),
}

const CATALOGUES: Record<TranslatedLocale, () => Catalogue> = {
  es: () => require('@hybrid-school/core/locales/es.po'),
  'pt-BR': () => require('@hybrid-school/core/locales/pt-BR.po'),
}

readCataloguesWith((locale) => CATALOGUES[locale]())

/** This runs in a web view: props arrive late, as JSON. Expo needs a default export. */
export default function EditorPage(props: EditorProps) {
  setLocale(props.locale)
  document.documentElement.lang = props.locale
  return <Editor {...props} parts={PARTS} />
}
