import { MIN_SOLID_QUESTIONS, phrase, t, type Phrase } from '@hybrid-school/core'
import type { Contents } from '../contents'
import { TYPE } from './look'
import { section, table } from './parts'

type Definition = [term: Phrase, meaning: Phrase]

const OF_A_STUDENT: Definition[] = [
  [
    phrase('Topic average'),
    phrase(
      'Points earned over points possible, on a student’s scored questions. Essays awaiting review, attempts in progress and tests not taken are left out, never counted as 0.',
    ),
  ],
  [
    phrase('Threshold'),
    phrase('The pass threshold of those tests, weighted by their points on the topic.'),
  ],
  [
    phrase('In difficulty'),
    phrase('A topic average below its threshold, both to one decimal. Equal passes.'),
  ],
  [
    phrase('Thin evidence'),
    phrase('An average of fewer than {count} questions.', { count: MIN_SOLID_QUESTIONS }),
  ],
  [
    phrase('Unconfirmed essay scores'),
    phrase('Only keywords have scored an essay, and full marks on it would end the difficulty.'),
  ],
]

const OF_MANY: Definition[] = [
  [
    phrase('Average'),
    phrase(
      'The mean of the assessed students’ own averages. Each student who was enrolled on the period’s last day counts once.',
    ),
  ],
  [
    phrase('Difficulty'),
    phrase('Students in difficulty as a share of all the students, assessed or not.'),
  ],
]

const OF_A_TEST: Definition[] = [
  [phrase('Facility'), phrase('The mean score on a question over its points. Higher is easier.')],
  [
    phrase('Discrimination'),
    phrase('The correlation, from −1 to 1, of a question’s score with the rest of the test.'),
  ],
  [phrase('Reliability'), phrase('Cronbach’s alpha: how far the questions agree. 1 is the most.')],
]

const OF_A_DASH: Definition = [
  phrase('A dash (–)'),
  phrase('Not available: there is nothing to compute it from.'),
]

export function* definitionsParts({ overview, analysis }: Contents) {
  const definitions = [
    ...OF_A_STUDENT,
    ...(overview.scope === 'student' ? [] : OF_MANY),
    ...(analysis ? OF_A_TEST : []),
    OF_A_DASH,
  ]
  yield section(t('How the figures are made'), undefined, 24 * definitions.length + 30)
  yield table(
    [{ heading: t('Name'), width: 130 }, { heading: t('Meaning') }],
    definitions.map(([term, meaning]) => [
      { text: t(term), style: { ...TYPE.strong, size: TYPE.note.size } },
      { text: t(meaning), style: TYPE.note },
    ]),
  )
}
