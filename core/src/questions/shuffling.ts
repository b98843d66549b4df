import { fold } from '../common'
import type { ListedAnswers } from './kind'

/** FNV-1a, with MurmurHash3's last step, so that texts which differ only at the end fall far apart. */
function hashOf(text: string) {
  let hash = 0x811c9dc5
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b)
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
  return hash ^ (hash >>> 16)
}

/** The same seed gives the same order on any device, whatever order the entries come in. */
export function shuffled<Entry extends string | number>(entries: Entry[], seed: string) {
  return entries
    .map((entry) => ({ entry, rank: hashOf(`${seed} ${entry}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry)
}

/** For storing a key that was written in its right order. The seed must stay secret. */
export function scrambled({ options, correct }: ListedAnswers, seed: string): ListedAnswers {
  let order = shuffled([...options.keys()], seed)
  if (correct.every((option, at) => order[at] === option))
    order = [...order.slice(1), ...order.slice(0, 1)]
  return {
    options: order.map((option) => options[option]!),
    correct: correct.map((option) => order.indexOf(option)),
  }
}

// In English, Spanish, Portuguese and French, folded.
const ABOUT_THE_OTHERS = new RegExp(
  [
    String.raw`^(?:none|all|both|neither|either|any)(?: of (?:these|those|them|the (?:above|below|other|option|answer)).*| (?:the )?above| are .*)?\.?$`,
    String.raw`^(?:other|not sure|(?:i )?(?:don't|do not) know)\.?$`,
    String.raw`^(?:ningun|nenhum|tod[ao]s|amb[ao]s|aucun|tou(?:te)?s).*(?:anterior|est[ao]s|acima|alternativas|ci-dessus|reponses)`,
  ].join('|'),
)
const NAMES_LETTERS = /(?:^|[\s(])[A-F]\)?(?:,| and| or| nor| &| y| e| et| ou| o) \(?[A-F]\b/
/** Not with a comma, as in f(a, b). */
const NAMES_SMALL_LETTERS = /(?:^|[\s(])[a-f]\)? (?:and|y|et?) \(?[a-f](?:[\s).]|$)/
const KEEPS_ITS_PLACE = /^(?:true|false|yes|no)$/

/**
 * A student's own order of some options, given as plain words. One such as "None of these" keeps its
 * place, and no other crosses it. Where one names others, as in "A and B", none moves.
 */
export function shuffledOptions(options: string[], seed: string) {
  if (options.some((option) => NAMES_LETTERS.test(option) || NAMES_SMALL_LETTERS.test(option)))
    return [...options.keys()]
  const runs: number[][] = [[]]
  options.map(fold).forEach((option, at) => {
    if (ABOUT_THE_OTHERS.test(option) || KEEPS_ITS_PLACE.test(option)) runs.push([at], [])
    else runs.at(-1)!.push(at)
  })
  return runs.flatMap((run) => shuffled(run, seed))
}

/** A student's own order of questions. Those that share a passage stay together, and in order. */
export function shuffledQuestions<Asked extends { id: string; passageId?: string }>(
  questions: Asked[],
  seed: string,
) {
  const sets = new Map<string, Asked[]>()
  for (const question of questions) {
    const name = question.passageId ?? question.id
    sets.set(name, [...(sets.get(name) ?? []), question])
  }
  return shuffled([...sets.keys()], seed).flatMap((name) => sets.get(name)!)
}
