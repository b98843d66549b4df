import { t } from '../messages'
import { markedByKey, type KindRules } from './kind'
import {
  bestMatch,
  creditOf,
  hasText,
  typedExcess,
  typedSaid,
  withTypedCredit,
  type NumericKey,
  type ShortKey,
  type TypedKey,
} from './typedKeys'

/** What numeric and short answers have in common. */
export const typedRules = <Key extends NumericKey | ShortKey>(rules: TypedKey<Key>) =>
  ({
    ...markedByKey,
    tidy: rules.tidy,
    unfinished: rules.unfinished,
    key: rules.tidy,

    excess: typedExcess,
    isAnswered: (_question, given) => hasText(given),
    essence: ({ text = '' }) => text.trim(),

    share: (key, given, language) => bestMatch(rules, key, given, language).credit,

    plainText: ({ text = '' }) => text.trim(),
    tally: 'accepted',
    listed: (key) => ({
      options: [...rules.describe(key), t('Any other answer')],
      correct: key.accepted.flatMap((answer, place) => (creditOf(answer) > 0 ? place : [])),
    }),
    chosen(key, given, language) {
      const { place } = bestMatch(rules, key, given, language)
      return place < 0 ? key.accepted.length : place
    },
    said: (key, given, language) => [typedSaid(rules, key, given, language)],
    rightAnswers({ accepted }) {
      const best = [...accepted].find((answer) => creditOf(answer) === 1)
      return best ? ['text' in best ? best.text : String(best.value)] : []
    },
    withCredit: (key, given, language) =>
      given.gap === undefined ? withTypedCredit(rules, key, given, language) : undefined,
  }) satisfies Omit<KindRules<Key, unknown, Key>, 'shown'>
