import { phrase, type Phrase } from '../messages'

/** Something that a conversion could not keep. */
export interface Loss {
  kind: keyof typeof WORDS
  /** Tells it from others of its kind: a host, an address or a tag. */
  name?: string
}

export type NoteLoss = (loss: Loss) => void

const WORDS = {
  remotePicture: (count: number, names: string) =>
    phrase(
      '{count, plural, one {A picture is on another site ({names}), and was left out. Save it, then add the file.} other {# pictures are on other sites ({names}), and were left out. Save them, then add the files.}}',
      { count, names },
    ),
  missingPicture: (count: number) =>
    phrase(
      '{count, plural, one {A picture did not come with the text. Add it by itself.} other {# pictures did not come with the text. Add them one by one.}}',
      { count },
    ),
  unwantedMedia: (count: number) =>
    phrase(
      '{count, plural, one {A picture or sound was} other {# pictures or sounds were}} left out: this field takes none.',
      { count },
    ),
  embedded: (count: number, names: string) =>
    phrase(
      '{count, plural, one {A video, drawing or other object was} other {# videos, drawings or other objects were}} left out ({names}).',
      { count, names },
    ),
  formula: (count: number) =>
    phrase(
      '{count, plural, one {A formula could not be read in full. Check it.} other {# formulae could not be read in full. Check them.}}',
      { count },
    ),
  googleEquation: (count: number) =>
    phrase(
      'Google Docs left out {count, plural, one {an equation} other {# equations}}. Download the document for Word, and copy from there.',
      { count },
    ),
  link: (count: number) =>
    phrase('{count, plural, one {A link is} other {# links are}} now ordinary text.', { count }),
  lettering: () => phrase('Lists with letters or Roman numerals now have numbers.'),
  colour: () => phrase('Colours were not kept.'),
  structure: () => phrase('The text was nested too deeply, so only its words were kept.'),
}

const MOST_NAMES = 3

/** A sentence for each kind of loss. */
export function describeLosses(losses: Loss[]): Phrase[] {
  return [...new Set(losses.map(({ kind }) => kind))].map((kind) => {
    const alike = losses.filter((loss) => loss.kind === kind)
    const names = [...new Set(alike.map(({ name }) => name))]
    const shown = names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), '…'] : names
    return WORDS[kind](alike.length, shown.join(', '))
  })
}
