import {
  compareText,
  isAnswered,
  isEnoughPractice,
  isStruggling,
  meanPercent,
  practiceByTopic,
  PracticeReader,
  type Practice,
  type PracticeAnswer,
  type PracticeCounts,
  type TopicPractice,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { readHistory } from '../../items/classes/history'
import { readNameable } from '../../policy/items'
import { languageOf } from '../../roster/readNetwork'
import { keyOf, readTopicNames, topicKeyOf } from '../keys'
import { verdictOn } from '../practiceAnalysis'
import {
  isWithin,
  readNamesIn,
  studentIdsIn,
  type Period,
  type ResultFilter,
  type StudentIds,
  type View,
} from '../view'
import { readQuickAnswers } from './quickAnswers'

type Answered = PracticeAnswer & { inClass?: { classId: string; title: string } }

/** By student, the answers that stand to the questions that classes ask today, and to quick questions. Essays have no verdict, and are left out. */
export async function readPracticeAnswers(
  scope: Scope,
  studentIds: StudentIds,
  filter: Period & Pick<ResultFilter, 'subjectKey'>,
) {
  const progress = scope
    .from('progress')
    .where('studentId', 'in', studentIds)
    .$if(filter.from > -Infinity, (query) => query.where('progress.updatedAt', '>=', filter.from))
  const classes = await scope
    .from('items')
    .select(['id', 'title', 'subject', 'topics', 'revision', 'questions', 'renewals', 'blocks'])
    .where('id', 'in', progress.select('classId'))
    .where('questions', '!=', '[]')
    .orderBy('createdAt', 'desc')
    .execute()
  const [language, topicName] = [await languageOf(scope), await readTopicNames(scope)]
  const answersOf = new Map<string, Answered[]>()
  for (const item of classes) {
    if (filter.subjectKey && keyOf(item.subject) !== filter.subjectKey) continue
    const history = await readHistory(scope, item)
    const reader = new PracticeReader(history)
    const askedIds = new Set(fromJson(item.blocks).map(({ questionId }) => questionId))
    const asked = new Map(
      history.questions.filter(({ id }) => askedIds.has(id)).map((each) => [each.id, each]),
    )
    const topics = fromJson(item.topics)
    const soleTopic = topics.length === 1 ? topics[0]! : ''
    const rows = progress
      .select(['studentId', 'answers', 'updatedAt'])
      .where('classId', '=', item.id)
    for (const { studentId, answers, updatedAt } of await rows.execute()) {
      const own = answersOf.get(studentId) ?? []
      answersOf.set(studentId, own)
      for (const read of reader.read(fromJson(answers))) {
        const question = asked.get(read.seen.id)
        const givenAt = read.recorded.givenAt ?? updatedAt
        if (!question || read.fate !== 'stands' || !isWithin(givenAt, filter)) continue
        const right = verdictOn(question, read, language)
        if (right === null || !isAnswered(read.seen, read.answer)) continue
        const topic = topicName(topicKeyOf(question.topic || soleTopic))
        own.push({ topic, right, givenAt, inClass: { classId: item.id, title: item.title } })
      }
    }
  }
  for (const { studentId, topic, ...given } of await readQuickAnswers(scope, studentIds, filter)) {
    const own = answersOf.get(studentId) ?? []
    answersOf.set(studentId, own)
    own.push({ ...given, topic: topicName(topicKeyOf(topic)) })
  }
  return answersOf
}

const percentRight = ({ right, answered }: PracticeCounts) => (right / answered) * 100

export async function readPractice(scope: Scope, view: View): Promise<Practice> {
  const names = await readNamesIn(scope, view)
  const answersOf = await readPracticeAnswers(scope, studentIdsIn(scope, view), view.filter)
  const all = [...answersOf.values()]
    .flat()
    .flatMap(({ topic, inClass }) => (inClass ? { topic, ...inClass } : []))
  const nameable = await readNameable(scope, [...new Set(all.map(({ classId }) => classId))])
  const counted = names.map((name) => ({
    name,
    byTopic: practiceByTopic(answersOf.get(name.studentId) ?? []),
  }))

  function practiceOn(topic: string): TopicPractice {
    const students = counted
      .flatMap(({ name, byTopic }) => {
        const counts = byTopic.get(topic)
        return counts ? { ...name, ...counts, struggling: isStruggling(counts) } : []
      })
      .sort((a, b) => +b.struggling - +a.struggling || percentRight(a) - percentRight(b))
    const titles = new Map(
      all
        .filter((answer) => answer.topic === topic && nameable.has(answer.classId))
        .map(({ classId, title }) => [classId, title]),
    )
    return {
      topic,
      rightPercent: meanPercent(students.map(percentRight))!,
      struggling: students.filter(({ struggling }) => struggling).length,
      thinEvidence: !students.some(isEnoughPractice),
      students,
      classes: [...titles].map(([classId, title]) => ({ classId, title })),
    }
  }

  const topics = [...new Set(counted.flatMap(({ byTopic }) => [...byTopic.keys()]))].map(practiceOn)
  return {
    students: view.students,
    topics: topics.sort(
      (a, b) =>
        b.struggling - a.struggling ||
        a.rightPercent - b.rightPercent ||
        compareText(a.topic, b.topic),
    ),
  }
}
