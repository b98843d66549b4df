import { Parser } from 'htmlparser2'

/** Parsing HTML takes time with the square of its depth, and drawing it takes stack. */
export const MAX_NESTING = 100

/** Gives a function that takes HTML piece by piece, and says whether it has passed the limit. */
export function watchNesting() {
  let depth = 0
  const parser = new Parser({
    onopentag() {
      if (++depth > MAX_NESTING) parser.pause()
    },
    onclosetag() {
      if (depth <= MAX_NESTING) depth--
    },
  })
  return (piece: string) => {
    parser.write(piece)
    return depth > MAX_NESTING
  }
}

export const nestsTooDeeply = (html: string) => watchNesting()(html)
