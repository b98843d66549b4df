import catalogue from '@hybrid-school/core/locales/pt-BR.po'
import { ptBR } from 'date-fns/locale/pt-BR'
import type { LanguagePack } from './pack'

export const pack: LanguagePack = {
  catalogue,
  dateLocale: ptBR,
  dates: {
    day: "d 'de' MMM",
    dayOfYear: "d 'de' MMM 'de' yyyy",
    month: "MMMM 'de' yyyy",
    dayAndTime: "EEEEEE, d 'de' MMM, HH:mm",
    dayOfYearAndTime: "EEEEEE, d 'de' MMM 'de' yyyy, HH:mm",
  },
}
