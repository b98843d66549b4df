import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { ownCommentsQuery } from '../../api/marking'
import { useApi } from '../../stores/session'
import { RichText } from '../richText'
import { Card, Text } from '../ui'

export function Comments({ label, texts }: { label: string; texts: string[] }) {
  if (texts.length === 0) return null
  return (
    <Card tone="accent">
      <Text variant="label" color="accentText">
        {label}
      </Text>
      {texts.map((text, place) => (
        <RichText key={place} text={text} />
      ))}
    </Card>
  )
}

interface TeacherCommentsProps {
  /** The student's attempt, or the class. */
  on: string
  questionId: string
  /** In a class, whose questions can be asked anew: tells this answer by the revision that it was given to. */
  isToIt?: (revision: number) => boolean
}

/** For a student: what was written on their essay. */
export function TeacherComments({ on, questionId, isToIt = () => true }: TeacherCommentsProps) {
  const { data } = useQuery(ownCommentsQuery(useApi()))
  const given = data?.items.find(
    (each) =>
      each.questionId === questionId &&
      (each.workId === on || each.itemId === on) &&
      isToIt(each.revision),
  )
  return <Comments label={t('From your teacher')} texts={given?.texts ?? []} />
}
