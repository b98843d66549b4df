import catalogue from '@hybrid-school/core/locales/es.po'
import { es } from 'date-fns/locale/es'
import type { LanguagePack } from './pack'

export const pack: LanguagePack = { catalogue, dateLocale: es, dates: { month: "MMMM 'de' yyyy" } }
