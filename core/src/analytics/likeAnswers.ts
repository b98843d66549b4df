import { compareText } from '../common'
import { isAnswered, rulesOf, type Given, type Question, type Said } from '../questions'

/** One student's answer is their own; it takes this many to make a mistake common, or to show it to a class. */
export const MIN_ALIKE = 2

export interface Alike<Who> extends Omit<Said, 'likeness'> {
  /** Stays the same as more answers arrive and credits change. */
  id: string
  who: Who[]
}

const commonest = (counts: Map<string, number>) =>
  [...counts].sort(([a, ofA], [b, ofB]) => ofB - ofA || compareText(a, b))[0]![0]

/** Counts like answers to one question together, commonest first, each in its commonest spelling. */
export function groupLikeAnswers<Who>(
  question: Question,
  answers: Iterable<readonly [Who, Given | undefined]>,
  language: string,
) {
  const { said, essence } = rulesOf(question)
  const groups = new Map<string, Alike<Who> & { spellings: Map<string, number> }>()
  // Thousands of students give a handful of answers, so each is read once.
  const read = new Map<string, Said[]>()
  let answered = 0
  for (const [who, given] of answers) {
    if (!said || !given || !isAnswered(question, given)) continue
    answered += 1
    const same = JSON.stringify(essence(given))
    if (!read.has(same)) read.set(same, said(question, given, language))
    for (const { likeness, ...one } of read.get(same)!) {
      const id = `${one.gap ?? ''}:${likeness}`
      const group = groups.get(id) ?? { ...one, id, who: [] as Who[], spellings: new Map() }
      groups.set(id, group)
      group.who.push(who)
      group.spellings.set(one.text, (group.spellings.get(one.text) ?? 0) + 1)
    }
  }
  const alike = [...groups.values()]
    .map(({ spellings, ...group }): Alike<Who> => ({ ...group, text: commonest(spellings) }))
    .sort(
      (a, b) =>
        b.who.length - a.who.length || (a.gap ?? 0) - (b.gap ?? 0) || compareText(a.text, b.text),
    )
  return { answered, alike }
}
