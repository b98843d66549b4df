import { phrase, sum } from '@hybrid-school/core'
import { openTag } from '@hybrid-school/core/foreign'
import {
  areAlike,
  FEEDBACK_LOST,
  BY_NEIGHBOURS,
  NO_KEY,
  OWN_RULES,
  SHARED_EQUALLY,
  skip,
  unknownKind,
  type ChoiceKey,
  type Entry,
  type GapKey,
  type Key,
  type Note,
  type ReadQuestion,
} from '../shape'
import { between, fromPlain, isBlank, numberOf, plainOf } from '../writing'
import {
  allIn,
  assertWhole,
  attribute,
  childOf,
  childrenOf,
  innerHtml,
  nameOf,
  parseXml,
  textOf,
  type Element,
} from '../xml'

// QTI 2 and 3, which differ only in how they spell their names.

const FEEDBACK = /^(feedbackinline|feedbackblock|modalfeedback)$/
const COMPARISON = /^([gl]te?|equalrounded|patternmatch|substring|stringmatch)$/
const IN_TEXT = /^(textentry|inlinechoice|gapmatch)interaction$/

/** The text of a file that an item shows, if it came with it. */
export type ReadBeside = (path: string) => string | undefined

const idOf = (element: Element) => attribute(element, 'identifier') ?? ''
const isForStudents = (rubric: Element) =>
  /candidate/.test(attribute(rubric, 'view') ?? 'candidate')

/** What an item declares of one interaction's answer. */
function responseOf(item: Element, interaction: Element) {
  const id = attribute(interaction, 'responseidentifier')
  const declared = childrenOf(item, 'responsedeclaration').find((each) => idOf(each) === id)
  const entries = allIn(declared, 'mapentry')
  const spaced = (value: string) => value.trim().replace(/\s+/g, ' ')
  const mapped = new Map(
    entries.map((entry) => [
      spaced(attribute(entry, 'mapkey') ?? ''),
      numberOf(attribute(entry, 'mappedvalue') ?? '0'),
    ]),
  )
  const isSingle = attribute(declared, 'cardinality') === 'single'
  const earning = [...mapped].filter(([, value]) => value > 0)
  const stated = childrenOf(childOf(declared, 'correctresponse'), 'value').map((value) =>
    spaced(textOf(value)),
  )
  const right = stated.length > 0 ? stated : earning.map(([key]) => key)
  const values = earning.map(([, value]) => value)
  const most = isSingle ? Math.max(0, ...values) : sum(values)
  const creditOf = (key: string) =>
    most > 0 && mapped.has(key)
      ? mapped.get(key)! / most
      : right.includes(key)
        ? 1 / (isSingle ? 1 : right.length)
        : 0
  const isNumeric = /^(integer|float)$/.test(attribute(declared, 'basetype') ?? '')
  const matchCase = entries.some((entry) => attribute(entry, 'casesensitive') === 'true')
  return { id, right, mapped, values, most, isSingle, isNumeric, matchCase, creditOf }
}

class ItemReader {
  private readonly gaps: GapKey[] = []
  private readonly usedFeedback = new Set<Element>()

  constructor(
    private readonly item: Element,
    private readonly beside: ReadBeside,
    private readonly note: Note,
  ) {}

  private html(
    element: Element | undefined,
    replace?: (element: Element) => string | undefined,
  ): string {
    return innerHtml(element, (each) => {
      const name = nameOf(each)
      if (FEEDBACK.test(name) || (name === 'rubricblock' && !isForStudents(each))) return ''
      if (/^(rubricblock|prompt|contentbody)$/.test(name))
        return `<div>${this.html(each, replace)}</div>`
      if (name === 'object' || name === 'include') return this.embedded(each)
      return replace?.(each)
    })
  }

  private embedded(element: Element) {
    const inner = allIn(element, 'object').find(({ attribs }) =>
      /png|jpe?g|gif|svg/.test(attribs.type ?? ''),
    )
    const { type = '', href, data = href ?? '' } = (inner ?? element).attribs
    if (/^(audio|video)/.test(type)) return undefined
    const text = type.startsWith('image') ? undefined : this.beside(data)
    return (
      text ?? openTag('img', { src: data, alt: textOf(element).replace(/\s+/g, ' ').slice(0, 300) })
    )
  }

  /** The texts that it shares with other items. One that did not come is flagged, as a picture is. */
  private stimuli() {
    const texts = childrenOf(this.item, 'assessmentstimulusref').map(({ attribs }) => {
      const { href = '' } = attribs
      const body = childOf(parseXml(this.beside(href) ?? ''), 'stimulusbody')
      return body ? this.html(body) : openTag('img', { src: href })
    })
    return texts.map((html) => `<div>${html}</div>`).join('')
  }

  /** Whether its answers are judged by more than the key that it states. */
  private hasOwnRules(interactions: Element[]) {
    const processing = childOf(this.item, 'responseprocessing')
    const ids = interactions.map((each) => attribute(each, 'responseidentifier'))
    const compared = allIn(processing, COMPARISON).flatMap((each) => childrenOf(each, 'variable'))
    return (
      compared.some((each) => ids.includes(idOf(each))) ||
      allIn(processing, /^response(else)?if$/).length > interactions.length + 1
    )
  }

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
        html: this.html(choice),
        credit: creditOf(idOf(choice)),
        feedback: feedback.map((each) => this.html(each)).join(' '),
      }
    })
    const several =
      nameOf(interaction) !== 'gapmatchinteraction' && !responseOf(this.item, interaction).isSingle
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
  private gapsOf(interaction: Element) {
    const mark = (gap: GapKey) => `[[${this.gaps.push(gap)}]]`
    const { right, creditOf, values } = responseOf(this.item, interaction)
    if (nameOf(interaction) === 'textentryinteraction') return mark(this.typed(interaction))
    if (nameOf(interaction) === 'inlinechoiceinteraction')
      return mark(this.choice(interaction, childrenOf(interaction, 'inlinechoice'), creditOf))
    if (!areAlike(values)) this.note(SHARED_EQUALLY)
    const words = allIn(interaction, /^gap(text|img)$/)
    return this.html(interaction, (each) => {
      if (words.includes(each)) return ''
      if (nameOf(each) !== 'gap') return undefined
      const fits = (id: string) =>
        right.includes(`${id} ${idOf(each)}`) || right.includes(`${idOf(each)} ${id}`)
      return mark(this.choice(interaction, words, (id) => Number(fits(id))))
    })
  }

  private pairs(interaction: Element): Key {
    const { right, values } = responseOf(this.item, interaction)
    if (right.length === 0) skip(NO_KEY)
    if (!areAlike(values)) this.note(SHARED_EQUALLY)
    const choices = allIn(interaction, 'simpleassociablechoice')
    const htmlOf = (id?: string) =>
      this.html(choices.find((choice) => idOf(choice) === id) ?? skip(NO_KEY))
    const named = right.map((pair) => pair.split(' '))
    const isOnce = (side: number) => new Set(named.map((pair) => pair[side])).size === named.length
    const side =
      [0, 1].find(isOnce) ??
      skip(phrase('Here each thing is matched with one other, and it matches some with several.'))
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
    const spare = childrenOf(offered ?? interaction, 'simpleassociablechoice').filter(
      (choice) => !named.flat().includes(idOf(choice)),
    )
    const pairs = named.map((pair) => ({
      stem: htmlOf(pair[side]),
      option: htmlOf(pair[1 - side]),
    }))
    return {
      kind: 'match',
      pairs: [...pairs, ...spare.map((choice) => ({ stem: '', option: this.html(choice) }))],
    }
  }

  private keyOf(interaction: Element): Key {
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
            this.html(choices.find((each) => idOf(each) === id) ?? skip(NO_KEY)),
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

  private promptOf(interaction: Element) {
    const inner =
      nameOf(interaction) === 'hottextinteraction'
        ? this.html(interaction, (each) =>
            nameOf(each) === 'hottext' ? `<u>${this.html(each)}</u>` : undefined,
          )
        : this.html(childOf(interaction, 'prompt'))
    return `<div>${inner}</div>`
  }

  private pointsOf(interactions: Element[]) {
    const outcome = (id: string) =>
      childrenOf(this.item, 'outcomedeclaration').find((each) => idOf(each) === id)
    const stated =
      Number(textOf(outcome('MAXSCORE'))) || Number(attribute(outcome('SCORE'), 'normalmaximum'))
    return stated || sum(interactions.map((each) => responseOf(this.item, each).most)) || undefined
  }

  read(): ReadQuestion[] {
    const { item, note } = this
    const body = childOf(item, 'itembody')
    const interactions = allIn(body, /interaction$/).filter(
      (each) => nameOf(each) !== 'endattemptinteraction',
    )
    const apart = interactions.filter((each) => !IN_TEXT.test(nameOf(each)))
    const keys = apart.map((each) => this.keyOf(each))
    const hasGaps = apart.length < interactions.length
    const isOne = apart.length + Number(hasGaps) <= 1
    const text = this.html(body, (each) => {
      if (!nameOf(each).endsWith('interaction')) return undefined
      if (IN_TEXT.test(nameOf(each))) return this.gapsOf(each)
      return isOne ? this.promptOf(each) : ''
    })
    if (interactions.length === 0) return [{ prompt: text, key: { kind: 'passage' } }]

    const shared = isOne || isBlank(text) ? undefined : text.replace(/\[\[\d+\]\]/g, '_____')
    const questions = apart.map((each, at): ReadQuestion => {
      const prompt = isOne ? text : this.promptOf(each)
      const guide = allIn(body, 'rubricblock').filter((rubric) => !isForStudents(rubric))
      const stated = keys[at]!.kind === 'essay' ? responseOf(item, each).right : []
      return {
        key: keys[at]!,
        ...(isBlank(prompt)
          ? { prompt: shared ?? fromPlain(attribute(item, 'title') ?? '') }
          : { prompt, passage: shared }),
        shuffle: attribute(each, 'shuffle') === 'true',
        modelAnswer: [...stated, ...guide.map((rubric) => plainOf(innerHtml(rubric)))].join('\n'),
      }
    })
    if (hasGaps) questions.push({ prompt: text, key: { kind: 'cloze', gaps: this.gaps } })
    if (!isOne)
      note(
        phrase('It had several parts, so it became {count} questions.', {
          count: questions.length,
        }),
      )

    const general = allIn(item, FEEDBACK).filter(
      (each) => !this.usedFeedback.has(each) && textOf(each),
    )
    const solution = general.filter((each) => /solution|general|explanation/i.test(idOf(each)))
    if (solution.length < general.length) note(FEEDBACK_LOST)
    if (this.hasOwnRules(interactions)) note(OWN_RULES)
    const stimuli = this.stimuli()
    const points = this.pointsOf(interactions)
    return questions.map((question) => ({
      ...question,
      passage: stimuli + (question.passage ?? '') || undefined,
      points: points && points / questions.length,
      explanation: solution.map((each) => `<div>${this.html(each)}</div>`).join(''),
    }))
  }
}

export const readQtiItem = (item: Element, beside: ReadBeside): Entry => ({
  name: attribute(item, 'title') ?? idOf(item),
  read(note) {
    assertWhole(item)
    if (attribute(item, 'adaptive') === 'true')
      skip(phrase('It is adaptive: it changes as the student answers.'))
    if (childrenOf(childOf(item, 'templateprocessing')).length > 0)
      skip(phrase('It is a template, whose values are drawn anew for each student.'))
    return new ItemReader(item, beside, note).read()
  },
})
