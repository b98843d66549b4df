import type { IssuedCards } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'

// pdfkit and the font tools are loaded only by the thread that draws.

export const makeCardSheet = async (scope: Scope, cards: IssuedCards['items'], serverUrl: string) =>
  (await import('./sheet')).makeCardSheet(scope, cards, serverUrl)
