import { defineConfig } from '@lingui/conf'
import { formatter } from '@lingui/format-po'
import { CHOSEN_LOCALES } from './core/src/messages/languages'
import { findMessages } from './scripts/lib/find-messages'

export default defineConfig({
  sourceLocale: 'en',
  locales: CHOSEN_LOCALES,
  catalogs: [
    {
      path: '<rootDir>/core/locales/{locale}',
      include: ['<rootDir>/core/src', '<rootDir>/server/src', '<rootDir>/app/src'],
      exclude: ['**/*.test.*', '**/testing/**'],
    },
  ],
  // With no places in it, the catalogue changes only when the words do.
  format: formatter({ origins: false, explicitIdAsDefault: true }),
  extractors: [
    {
      match: (filename) => /\.tsx?$/.test(filename),
      extract: (filename, code, found) => findMessages(filename, code).forEach(found),
    },
  ],
})
