const MOST_REMEMBERED = 10_000

/** `work`, done once for each of a few thousand short texts. A phone is slow to do it again. */
export function remembering<Result>(work: (text: string) => Result) {
  const results = new Map<string, Result>()
  return (text: string) => {
    let result = results.get(text)
    if (result === undefined) {
      if (results.size === MOST_REMEMBERED) results.clear()
      results.set(text, (result = work(text)))
    }
    return result
  }
}
