const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e900}-\u{1e95f}]/u

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text)

/** A paragraph runs the way of its first letter. */
export const runsRightToLeft = (paragraph: string) =>
  hasRightToLeft(/\p{L}/u.exec(paragraph)?.[0] ?? '')
