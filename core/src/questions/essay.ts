import * as z from 'zod'
import { sum } from '../common'
import { formatNumber, phrase } from '../messages'
import {
  canMatch,
  countVisibleCharacters,
  essayPlainText,
  matchKeywords,
  type Keyword,
} from '../text'
import { schemasOf } from './fields'
import { defineKind, needText, type Given } from './kind'

export const MAX_ESSAY_CHARACTERS = 5000

const UNMATCHABLE = phrase('No answer can match this. Use a word or a number.')

const weightOf = (keywords: Keyword[]) => sum(keywords.map(({ weight }) => weight))

const plainText = ({ text = '' }: Given) => essayPlainText(text)

const { Whole, Shown, Input } = schemasOf('essay')
const own = { acceptsPhotos: z.boolean().optional() }
const schemas = { Whole: Whole.extend(own), Shown: Shown.extend(own), Input: Input.extend(own) }

const hasPhotos = ({ photos = [] }: Given) => photos.length > 0

/** As teachers read it, with its alternatives and its weight. */
export const describeKeyword = (keyword: {
  term: string
  alternatives?: string[]
  weight: number
}) =>
  `${[keyword.term, ...(keyword.alternatives ?? [])].join(' / ')} (${formatNumber(keyword.weight)})`

/** A written answer. Its keywords give a first score, and a teacher has the last word. */
export const essay = defineKind(schemas, {
  tidy: ({ keywords, acceptsPhotos }) => ({
    ...(acceptsPhotos && { acceptsPhotos }),
    keywords: keywords.map(({ term, weight, alternatives = [] }) => ({
      term,
      weight,
      ...(alternatives.some(Boolean) && { alternatives: alternatives.filter(Boolean) }),
    })),
  }),
  editorProblems({ keywords }, published) {
    const standing = new Set(published?.keywords?.map(({ term }) => term))
    return keywords.flatMap(({ term }, index) =>
      term && !canMatch(term) && !standing.has(term)
        ? { path: ['keywords', index, 'term'], message: UNMATCHABLE }
        : [],
    )
  },
  unfinished: ({ keywords }) =>
    keywords.flatMap(({ term }, index) => needText(term, 'keywords', index, 'term')),

  shown: ({ acceptsPhotos }) => (acceptsPhotos ? { acceptsPhotos } : {}),
  key: ({ keywords }) => keywords,

  excess({ text = '' }) {
    const limit = MAX_ESSAY_CHARACTERS
    const length = text.length > limit ? countVisibleCharacters(text) : text.length
    if (length <= limit) return undefined
    return phrase('The answer has {length} characters, and the limit is {limit}.', {
      length,
      limit,
    })
  },
  isAnswered: (_question, given) => hasPhotos(given) || plainText(given).trim() !== '',
  essence: ({ text = '', photos = [] }) => [text, ...photos],

  share({ keywords }, given, language) {
    const allWeight = weightOf(keywords)
    if (allWeight <= 0 || hasPhotos(given)) return null
    const matches = matchKeywords(plainText(given), keywords, language)
    return Math.min(1, weightOf(matches.filter(({ spans }) => spans.length)) / allWeight)
  },
  teacherMarks: true,
  feedback(_question, share) {
    if (share === 1)
      return { verdict: 'right', message: phrase('Your answer has all the key ideas.') }
    if (share)
      return { verdict: 'partly', message: phrase('Your answer has some of the key ideas.') }
    return { verdict: 'unmarked', message: phrase('Thank you. Your teacher can read your answer.') }
  },

  plainText,
  matches: ({ keywords }, text, language) => matchKeywords(text, keywords, language),
  summary: (_listed, { text }) => text,
})
