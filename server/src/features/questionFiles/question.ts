import { randomUUID } from 'node:crypto'
import {
  CONTENT_LIMITS,
  htmlOfPlainText,
  inSimplestFormat,
  LACKS_PICTURE,
  phrase,
  plainTextIfUnformatted,
  QuestionInput,
  scrambled,
  shuffledOptions,
  unfinishedFields,
  verbatim,
} from '@hybrid-school/core'
import { compiled } from '../../platform/compiled'
import {
  areAlike,
  NO_KEY,
  NO_PENALTY,
  skip,
  type ChoiceKey,
  type GapKey,
  type Key,
  type Note,
  type ReadQuestion,
} from './shape'
import { isBlank, labelled, plainOf } from './writing'

// The one path from what a file says to one of our questions.

type Convert = (html?: string) => string

/** The stored order is what students get, so it must not be the one that the author wrote the key in. */
export function withOptionsScrambled<
  Listed extends { options: string[]; correct: number[]; optionFeedback?: string[] | null },
>(listed: Listed): Listed {
  const { options, correct, optionFeedback } = listed
  const order = shuffledOptions(
    options.map((option) => (option.includes('<') ? plainOf(option) : option)),
    randomUUID(),
  )
  return {
    ...listed,
    options: order.map((option) => options[option]!),
    correct: correct.map((option) => order.indexOf(option)),
    ...(optionFeedback && { optionFeedback: order.map((option) => optionFeedback[option]!) }),
  }
}

class KeyWriter {
  /** Feedback that has no field of its own here, and so joins the explanation. */
  readonly remarks: string[] = []

  constructor(
    private readonly convert: Convert,
    private readonly note: Note,
    private readonly keepsOrder: boolean,
  ) {}

  private remark(answer: string, feedback?: string) {
    if (isBlank(feedback)) return
    this.remarks.push(this.convert(labelled(answer, feedback!)))
    this.note(phrase('Its feedback on particular answers is now part of its explanation.'))
  }

  private choice({ options: all, several }: ChoiceKey, inGap: boolean) {
    const { note } = this
    // Moodle's form has more places for options than most questions fill.
    const options = all
      .map(({ html, credit, feedback }) => ({ html: this.convert(html), credit, feedback }))
      .filter(({ html, credit }) => html || credit > 0)
    const credits = options.map(({ credit }) => credit)
    const best = Math.max(0, ...credits) || skip(NO_KEY)
    const places = (test: (credit: number) => boolean) =>
      credits.flatMap((credit, at) => (test(credit) ? at : []))
    let correct = places((credit) => (several ? credit > 0 : credit === best))

    if (several) {
      const cancelsOne = credits.every((credit) => areAlike([Math.abs(credit), best]))
      if (!cancelsOne)
        note(
          phrase(
            'Here its right options share the points equally, and each wrong pick cancels a right one.',
          ),
        )
    } else {
      if (correct.length > 1 && inGap) {
        correct = correct.slice(0, 1)
        note(phrase('A gap had several right options. Here only the first of them earns points.'))
      }
      if (correct.length > 1)
        note(
          phrase('Any one of several options earned the points. Here students must pick them all.'),
        )
      else if (credits.some((credit) => credit > 0 && credit < 0.999))
        note(
          phrase(
            'Some options earned part of the points. Here the best earns all, and the rest none.',
          ),
        )
      if (credits.some((credit) => credit < 0)) note(NO_PENALTY)
    }
    const listed = {
      kind: !inGap && (several || correct.length > 1) ? 'multi' : 'single',
      options: options.map(({ html }) => html),
      correct,
    }
    if (!inGap) {
      const optionFeedback = options.map(({ feedback }) => this.convert(feedback))
      return optionFeedback.some(Boolean) ? { ...listed, optionFeedback } : listed
    }
    for (const { html, feedback } of options) this.remark(plainOf(html), feedback)
    return this.keepsOrder ? listed : withOptionsScrambled(listed)
  }

  private gap(key: GapKey, inGap = true) {
    if (key.kind === 'choice') return this.choice(key, inGap)
    if (!key.accepted.some(({ credit }) => credit > 0)) skip(NO_KEY)
    const accepted = key.accepted.map(({ feedback, credit, ...answer }) => {
      this.remark('text' in answer ? answer.text : String(answer.value), feedback)
      const share = Math.max(0, Number(credit.toFixed(7)))
      const margin = 'tolerance' in answer && { tolerance: answer.tolerance || undefined }
      return { ...answer, ...margin, credit: share < 1 ? share : undefined }
    })
    return { ...key, accepted }
  }

  write(key: Key) {
    const { convert } = this
    switch (key.kind) {
      case 'cloze':
        return { kind: key.kind, gaps: key.gaps.map((gap) => this.gap(gap)) }
      case 'match': {
        const pairs = key.pairs.map(({ stem, option }) => ({
          stem: convert(stem),
          option: convert(option),
        }))
        const options = [...new Set(pairs.map(({ option }) => option))]
        const asked = pairs.filter(({ stem }) => stem)
        const correct = asked.map(({ option }) => options.indexOf(option))
        return {
          kind: key.kind,
          stems: asked.map(({ stem }) => stem),
          ...scrambled({ options, correct }, randomUUID()),
        }
      }
      case 'order':
        return {
          kind: key.kind,
          ...scrambled(
            { options: key.items.map(convert), correct: [...key.items.keys()] },
            randomUUID(),
          ),
        }
      case 'essay':
      case 'passage':
        return key
      default:
        return this.gap(key, false)
    }
  }
}

function pointsOf({ points = 1 }: ReadQuestion, note: Note) {
  const kept = points > 0 ? Math.min(Math.max(points, 0.01), CONTENT_LIMITS.points) : 1
  if (kept !== points)
    note(phrase('It was worth {points} points, and is now worth {kept}.', { points, kept }))
  return Number(kept.toFixed(7))
}

/** Skips one that could not be published, unless all that it lacks is a picture. */
export function toQuestion(read: ReadQuestion, topic: string, foreign: Convert, note: Note) {
  const convert: Convert = (html = '') => {
    const literal = read.exported === 'text' ? plainTextIfUnformatted(html) : undefined
    return literal === undefined ? foreign(html) : htmlOfPlainText(literal)
  }
  const writer = new KeyWriter(convert, note, !!read.exported)
  const written = {
    options: [],
    ...writer.write(read.key),
    id: randomUUID(),
    topic: topic.slice(0, 100),
    prompt: convert(read.prompt) || skip(phrase('It has no text.')),
    points: pointsOf(read, note),
    explanation: convert(read.explanation) + writer.remarks.join(''),
    modelAnswer: read.modelAnswer,
  }
  const { data, error } = compiled(QuestionInput).safeParse(inSimplestFormat(written))
  if (error) skip(verbatim(error.issues[0]!.message))
  const unfinished = unfinishedFields(data).find(({ message }) => message !== LACKS_PICTURE)
  if (unfinished) skip(phrase('It is unfinished: {need}', { need: unfinished.message }))
  return data
}
