import { sameScores, type MarkSheet } from '@hybrid-school/core'
import { useState } from 'react'
import {
  isChanged,
  readScores,
  savedScores,
  storedScores,
  type Student,
  type TypedScores,
} from './paperMarksModel'

interface Draft {
  typed: TypedScores
  /** What was saved when the teacher began on it. The sheet may be fetched again meanwhile. */
  seen: number[]
}

/** What has been typed over a sheet of paper marks, and not saved yet. */
export function useTypedPapers({ questions, students }: MarkSheet) {
  const [drafts, setDrafts] = useState(new Map<string, Draft>())
  const hasChanges = (student: Student, among = drafts) =>
    isChanged(questions, student, among.get(student.studentId)?.typed)
  const seenOf = (student: Student, among = drafts) =>
    hasChanges(student, among) ? among.get(student.studentId)!.seen : savedScores(student)
  const typedBy = (student: Student) =>
    drafts.get(student.studentId)?.typed ?? storedScores(questions, student)
  const scoresOf = (student: Student) => readScores(questions, typedBy(student))
  const keepOnly = (stays: (studentId: string, draft: Draft) => boolean) =>
    setDrafts((now) => new Map([...now].filter((entry) => stays(...entry))))

  return {
    typedBy,
    scoresOf,
    seenOf,
    changed: students.filter((student) => hasChanges(student)),
    /** Other marks have been saved since the teacher began on this paper. */
    isOvertaken: (student: Student) => !sameScores(seenOf(student), savedScores(student)),
    fill: (typedFor: Map<string, TypedScores>) =>
      setDrafts((before) => {
        const after = new Map(before)
        for (const student of students) {
          const typed = typedFor.get(student.studentId)
          if (typed) after.set(student.studentId, { typed, seen: seenOf(student, before) })
        }
        return after
      }),
    insist(student: Student) {
      const draft = { typed: typedBy(student), seen: savedScores(student) }
      setDrafts((before) => new Map(before).set(student.studentId, draft))
    },
    undo: ({ studentId }: Student) => keepOnly((id) => id !== studentId),
    /** Once this render's drafts are saved. What has been typed since then stays. */
    forgetSaved: () => keepOnly((id, draft) => draft !== drafts.get(id)),
  }
}
