import {
  currentLocale,
  isTranslated,
  readCataloguesWith,
  type Locale,
  type TranslatedLocale,
} from '@hybrid-school/core'
import type { LanguagePack } from './pack'

// A phone has every pack in its bundle, and a browser stores them with the app. Neither runs one
// until it is asked for.
const PACKS: Record<TranslatedLocale, () => Promise<{ pack: LanguagePack }>> = {
  es: () => import('./es'),
  'pt-BR': () => import('./pt-BR'),
}

const loaded: Partial<Record<Locale, LanguagePack>> = {}

readCataloguesWith((locale) => loaded[locale]!.catalogue)

export const isLoaded = (locale: Locale) => !isTranslated(locale) || locale in loaded

/** It can fail only in a browser that is offline and has not stored the app. */
export async function loadLanguage(locale: Locale) {
  if (isTranslated(locale)) loaded[locale] ??= (await PACKS[locale]()).pack
}

export const currentPack = () => loaded[currentLocale()]
