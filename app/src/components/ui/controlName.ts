const wordsOf = (text: string) =>
  ` ${(text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join(' ')} `

/**
 * Someone who works by voice says the words that they see, so a control's name must have those,
 * together and in their order, in every language. They go in front of a name that lacks them.
 */
export function controlName(shown: string, spoken = shown) {
  const seen = spoken === shown ? '' : wordsOf(shown)
  return !seen.trim() || wordsOf(spoken).includes(seen) ? spoken : `${shown}, ${spoken}`
}
