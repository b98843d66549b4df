const signsIn = (text: string) => text.replace(/[\p{L}\p{M}\s]/gu, '')

/** Whether one text is the other with a slip mended: under half of it differs, and no number, sign or formula. */
function isRespelt(before: string, after: string) {
  if (before.includes('<')) return false
  const [one, other] = [before.toLowerCase(), after.toLowerCase()]
  const shorter = Math.min(one.length, other.length)
  let start = 0
  while (start < shorter && one[start] === other[start]) start++
  let end = 0
  while (start + end < shorter && one.at(-1 - end) === other.at(-1 - end)) end++
  const alike = 2 * (start + end) > Math.max(one.length, other.length)
  return alike && signsIn(one) === signsIn(other)
}

/** Where each text of a list went in an edit, found by its words and never by its place. -1 if it is gone. */
function placesAfter(before: string[], after: string[]): number[] {
  const free = new Set(after.keys())
  const same = before.map((text) => {
    const place = [...free].find((each) => after[each] === text) ?? -1
    free.delete(place)
    return place
  })
  const respellings = before.map((text, index) =>
    same[index]! < 0 ? [...free].filter((place) => isRespelt(text, after[place]!)) : [],
  )
  const isSole = (place: number) => respellings.filter((some) => some.includes(place)).length === 1
  return respellings.map(([place, ...others], index) =>
    place !== undefined && others.length === 0 && isSole(place) ? place : same[index]!,
  )
}

/** The same picks among edited options; undefined if one of them is gone. -1, for none, stays. */
export function followPicks(before: string[], after: string[], picks: number[]) {
  const places = placesAfter(before, after)
  const isGone = (pick: number) => pick >= 0 && (places[pick] ?? -1) < 0
  return picks.some(isGone) ? undefined : picks.map((pick) => places[pick] ?? -1)
}

/** For each text of an edited list, where it was before; undefined if any of them is new. */
export function originsOf(before: string[], after: string[]) {
  const places = placesAfter(before, after)
  const origins = after.map((_, place) => places.indexOf(place))
  return origins.includes(-1) ? undefined : origins
}
