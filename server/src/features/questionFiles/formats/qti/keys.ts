import { phrase } from '@hybrid-school/core'
import {
  areAlike,
  BY_NEIGHBOURS,
  inNoQuestion,
  NO_KEY,
  NO_PENALTY,
  SHARED_EQUALLY,
  skip,
  unknownKind,
  type ChoiceKey,
  type GapKey,
  type Key,
  type Note,
} from '../../shape'
import { between, numberOf } from '../../writing'
import { allIn, attribute, childrenOf, nameOf, textOf, type Element } from '../../xml'
import { idOf, responseOf } from './response'
import { FEEDBACK, type TextReader } from './text'

const SEVERAL_PARTNERS = phrase(
  'Here each thing is matched with one other, and it matches some with several.',
)

/** Reads the keys of one item's interactions. */
export class KeyReader {
  /** Those that `gapsOf` has marked so far. */
  readonly gaps: GapKey[] = []
  /** What has become an option's feedback. */
  readonly usedFeedback = new Set<Element>()

  constructor(
    private readonly item: Element,
    private readonly texts: TextReader,
    private readonly note: Note,
  ) {}

  private choice(
    interaction: Element,
    choices: Element[],
    creditOf: (id: string) => number,
  ): ChoiceKey {
    const options = choices.map((choice) => {
      const own = allIn(choice, FEEDBACK)
      const named = allIn(this.item, FEEDBACK).filter((each) => idOf(each) === idOf(choice))
      const feedback = (own.length > 0 ? own : named).filter(
        (each) => attribute(each, 'showhide') !== 'hide',
      )
      for (const each of feedback) this.usedFeedback.add(each)
      return {
        html: this.texts.html(choice),
        credit: creditOf(idOf(choice)),
        feedback: feedback.map((each) => this.texts.html(each)).join(' '),
      }
    })
    const several =
      nameOf(interaction) !== 'gapmatchinteraction' &&
      attribute(interaction, 'maxchoices') !== '1' &&
      !responseOf(this.item, interaction).isSingle
    return { kind: 'choice', several, options }
  }

  private typed(interaction: Element): GapKey {
    const { id, right, mapped, creditOf, isNumeric, matchCase } = responseOf(this.item, interaction)
    const answers = [...new Set([...right, ...mapped.keys()])]
    if (!isNumeric) {
      const accepted = answers.map((text) => ({ text, credit: creditOf(text) }))
      const spellings = new Set(answers.map((text) => text.toLowerCase()))
      const caseCounts =
        spellings.size < answers.length && !areAlike(accepted.map(({ credit }) => credit))
      return { kind: 'short', accepted, matchCase: matchCase || caseCounts }
    }
    const test = allIn(this.item, 'equal').find((each) =>
      allIn(each, 'variable').some((name) => idOf(name) === id),
    )
    const [below = 0, above = below] =
      attribute(test, 'tolerance')?.match(/\S+/g)?.map(numberOf) ?? []
    const isRelative = attribute(test, 'tolerancemode') === 'relative'
    const accepted = answers.map((text) => {
      const value = numberOf(text)
      const unit = isRelative ? Math.abs(value) / 100 : 1
      const range =
        below === above
          ? { value, tolerance: below * unit }
          : between(value - below * unit, value + above * unit)
      return { ...range, credit: creditOf(text) }
    })
    return { kind: 'numeric', accepted }
  }

  /** An interaction that stands in a text, as the marks of its gaps. */
  gapsOf(interaction: Element) {
    const mark = (gap: GapKey) => `[[${this.gaps.push(gap)}]]`
    const { right, creditOf, values } = responseOf(this.item, interaction)
    if (nameOf(interaction) === 'textentryinteraction') return mark(this.typed(interaction))
    if (nameOf(interaction) === 'inlinechoiceinteraction')
      return mark(this.choice(interaction, childrenOf(interaction, 'inlinechoice'), creditOf))
    if (!areAlike(values)) this.note(SHARED_EQUALLY)
    // The same word, dropped in a gap several times, is how some items ask for a count.
    if (new Set(right).size < right.length) skip(SEVERAL_PARTNERS)
    const words = allIn(interaction, /^gap(text|img)$/)
    return this.texts.html(interaction, (each) => {
      if (words.includes(each)) return ''
      if (nameOf(each) !== 'gap') return undefined
      const fits = (id: string) =>
        right.includes(`${id} ${idOf(each)}`) || right.includes(`${idOf(each)} ${id}`)
      return mark(this.choice(interaction, words, (id) => Number(fits(id))))
    })
  }

  private pairs(interaction: Element): Key {
    const { right, values, mapped } = responseOf(this.item, interaction)
    if (right.length === 0) skip(NO_KEY)
    if ([...mapped.values()].some((value) => value < 0)) this.note(NO_PENALTY)
    if (!areAlike(values)) this.note(SHARED_EQUALLY)
    const choices = allIn(interaction, 'simpleassociablechoice')
    const htmlOf = (id?: string) =>
      this.texts.html(choices.find((choice) => idOf(choice) === id) ?? skip(NO_KEY))
    const named = right.map((pair) => pair.split(' '))
    const isOnce = (side: number) => new Set(named.map((pair) => pair[side])).size === named.length
    const side = [0, 1].find(isOnce) ?? skip(SEVERAL_PARTNERS)
    const sets = childrenOf(interaction, 'simplematchset')
    if (sets.length === 0)
      this.note(
        phrase(
          'Students paired any two. Here one of each pair is given, and they choose the other.',
        ),
      )
    const offered = sets.find((set) =>
      childrenOf(set).some((choice) => idOf(choice) === named[0]![1 - side]),
    )
    const unpaired = choices.filter((choice) => !named.flat().includes(idOf(choice)))
    const spare = unpaired.filter(({ parent }) => parent === (offered ?? interaction))
    for (const stem of unpaired) if (!spare.includes(stem)) this.note(inNoQuestion(textOf(stem)))
    const pairs = named.map((pair) => ({
      stem: htmlOf(pair[side]),
      option: htmlOf(pair[1 - side]),
    }))
    return {
      kind: 'match',
      pairs: [...pairs, ...spare.map((choice) => ({ stem: '', option: this.texts.html(choice) }))],
    }
  }

  keyOf(interaction: Element): Key {
    const { right, creditOf } = responseOf(this.item, interaction)
    const choices = childrenOf(interaction, 'simplechoice')
    switch (nameOf(interaction)) {
      case 'choiceinteraction':
        return this.choice(interaction, choices, creditOf)
      case 'hottextinteraction':
        this.note(
          phrase(
            'Students tapped words in the text. Here those are underlined, and offered as options.',
          ),
        )
        return this.choice(interaction, allIn(interaction, 'hottext'), creditOf)
      case 'orderinteraction':
        if (right.length === 0) skip(NO_KEY)
        if (right.length < choices.length)
          this.note(phrase('The options that had no place in the order were left out.'))
        this.note(BY_NEIGHBOURS)
        return {
          kind: 'order',
          items: right.map((id) =>
            this.texts.html(choices.find((each) => idOf(each) === id) ?? skip(NO_KEY)),
          ),
        }
      case 'matchinteraction':
      case 'associateinteraction':
        return this.pairs(interaction)
      case 'sliderinteraction':
        this.note(phrase('Students moved a slider. Here they type the number.'))
        return this.typed(interaction)
      case 'extendedtextinteraction':
        return { kind: 'essay' }
      default:
        return unknownKind(interaction.name)
    }
  }
}
