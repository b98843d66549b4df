import { readFileSync } from 'node:fs'
import { catalogueSchemaIssues, readCataloguesWith } from '@hybrid-school/core'
import PO from 'pofile'
import { packagePath } from './paths'

function readCatalogue(locale: string) {
  const { items } = PO.parse(readFileSync(packagePath(`core/locales/${locale}.po`), 'utf8'))
  return Object.fromEntries(items.map(({ msgid, msgstr }) => [msgid, msgstr[0] ?? '']))
}

/** Call once in each thread that words anything for a user. */
export function setUpMessages() {
  readCataloguesWith(readCatalogue)
  catalogueSchemaIssues()
}
