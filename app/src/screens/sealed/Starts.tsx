import { joinFacts, phrase, t, type SealedStarts } from '@hybrid-school/core'
import { EmptyNote, Row } from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { Section, ShortList } from '../analytics/parts'
import { ArrangeButton } from '../arrangements/ArrangeButton'

type Student = SealedStarts['students'][number]

const PARTS = [
  {
    title: phrase('Started well apart'),
    look: { icon: 'alert-circle-outline', tone: 'bad' },
    holds: ({ minutesApart }: Student) => minutesApart !== null,
  },
  {
    title: phrase('Not on a device yet'),
    look: { icon: 'cloud-download-outline', tone: 'waiting' },
    holds: ({ startedAt, onDevice }: Student) => !startedAt && !onDevice,
  },
  {
    title: phrase('On a device'),
    look: { icon: 'phone-portrait-outline', tone: 'good' },
    holds: ({ startedAt, onDevice }: Student) => !startedAt && onDevice,
  },
  {
    title: phrase('Started'),
    look: { icon: 'checkmark', tone: 'good' },
    holds: ({ startedAt, minutesApart }: Student) => !!startedAt && minutesApart === null,
  },
] as const

function describeGap(minutesApart: number) {
  const minutes = Math.abs(minutesApart)
  return minutesApart < 0
    ? t('{minutes, plural, one {# minute} other {# minutes}} before their group', { minutes })
    : t('{minutes, plural, one {# minute} other {# minutes}} after their group', { minutes })
}

export function Starts({ testId, students }: Pick<SealedStarts, 'testId' | 'students'>) {
  if (students.length === 0) {
    return (
      <EmptyNote icon="people-outline" title={t('This test has not been given to anyone here.')} />
    )
  }
  return PARTS.map(({ title, look, holds }) => {
    const some = students.filter(holds)
    if (some.length === 0) return null
    const note = t('{count} of {total}', { count: some.length, total: students.length })
    return (
      <Section key={look.icon} title={t(title)} note={note}>
        <ShortList items={some} moreLabel={t('Show more students')} first={40}>
          {({ studentId, displayName, startedAt, minutesApart }) => (
            <Row
              key={studentId}
              {...look}
              title={displayName}
              detail={joinFacts(
                startedAt && dateWords(startedAt, 'dayAndTime'),
                minutesApart !== null && describeGap(minutesApart),
              )}
              action={<ArrangeButton {...{ testId, studentId, displayName }} />}
            />
          )}
        </ShortList>
      </Section>
    )
  })
}
