import { hash } from 'node:crypto'
import { chunks, fold, type TestResult, type TopicMarks } from '@hybrid-school/core'
import { sql, type Kysely } from 'kysely'
import { text, type Migration } from '../migration'
import { nameColumns } from '../search'

type Row<Column extends string> = Record<Column, string>

/** The columns in use here, as they stand at this migration. */
type Queries = Kysely<{
  users: Row<'id' | 'displayName' | 'email'>
  schools: Row<'id' | 'name'>
  groups: Row<'id' | 'name'>
  topics: Row<'id' | 'networkId' | 'name'>
  items: Row<'id' | 'networkId' | 'title' | 'subject' | 'search' | 'topics' | 'questions'>
  itemTopics: Row<'itemId' | 'topicId'>
  assignments: Row<'topicId'>
  results: Row<'studentId' | 'testId' | 'result'>
  staleStudents: Row<'networkId' | 'studentId'>
}>

type Topic = Row<'id' | 'name'>
type Named = Topic & { email?: string }
type TopicFinder = (networkId: string, name: string) => Topic | undefined

const ROWS_PER_UPDATE = 500
const ITEM_SEARCH_LENGTH = 600

const formerFold = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()

const keyOf = (folded: string) => hash('sha256', folded, 'base64url').slice(0, 8)

async function storeNames(db: Queries, table: string, rows: Named[]) {
  for (const some of chunks(rows, ROWS_PER_UPDATE)) {
    const values = some.map(({ id, name, email = '' }) => {
      const { search, sortKey } = nameColumns(name, email)
      return sql`(${id}, ${search}, ${sortKey})`
    })
    await sql`with folded (id, search, "sortKey") as (values ${sql.join(values)})
      update ${sql.id(table)} set search = folded.search, "sortKey" = folded."sortKey"
      from folded where folded.id = ${sql.id(table)}.id`.execute(db)
  }
}

async function mergeTopic(db: Queries, { id }: Topic, into: Topic) {
  const withBoth = db.selectFrom('itemTopics').select('itemId').where('topicId', '=', into.id)
  await db
    .deleteFrom('itemTopics')
    .where('topicId', '=', id)
    .where('itemId', 'in', withBoth)
    .execute()
  for (const table of ['itemTopics', 'assignments'] as const) {
    await db.updateTable(table).set({ topicId: into.id }).where('topicId', '=', id).execute()
  }
  await db.deleteFrom('topics').where('id', '=', id).execute()
}

/** Of the topics that now fold alike, the one on the most items stays. */
async function mergeTopics(db: Queries): Promise<TopicFinder> {
  const topics = await db
    .selectFrom('topics')
    .select(['id', 'networkId', 'name'])
    .orderBy(sql`(select count(*) from "itemTopics" where "topicId" = topics.id)`, 'desc')
    .orderBy('name')
    .execute()
  const kept = new Map<string, Topic>()
  const placeOf = (networkId: string, name: string) => `${networkId} ${fold(name)}`
  for (const topic of topics) {
    const place = placeOf(topic.networkId, topic.name)
    const same = kept.get(place)
    if (same) await mergeTopic(db, topic, same)
    else kept.set(place, topic)
  }
  return (networkId, name) => kept.get(placeOf(networkId, name))
}

function rekeyed(result: TestResult, newKeys: Map<string, string>, subjectKey: string): TestResult {
  const [finishedAt, , threshold, topics] = result
  const sums = new Map<string, number[]>()
  for (const [former, ...figures] of topics) {
    const key = newKeys.get(former) ?? former
    const total = sums.get(key) ?? []
    figures.forEach((figure = 0, at) => (total[at] = (total[at] ?? 0) + figure))
    sums.set(key, total)
  }
  const marks = [...sums].map(([key, total]) => [key, ...total] as TopicMarks)
  return [finishedAt, subjectKey, threshold, marks]
}

/** Results name topics and subjects by a hash of their folded text. The roll-up does the rest. */
async function rekeyResults(
  db: Queries,
  { id, networkId, subject }: Row<'id' | 'networkId' | 'subject'>,
  topics: string[],
) {
  if ([subject, ...topics].every((name) => fold(name) === formerFold(name))) return
  const newKeys = new Map(topics.map((name) => [keyOf(formerFold(name)), keyOf(fold(name))]))
  const subjectKey = keyOf(fold(subject))
  const results = db.selectFrom('results').select(['studentId', 'result']).where('testId', '=', id)
  for (const some of chunks(await results.execute(), ROWS_PER_UPDATE)) {
    const values = some.map(({ studentId, result }) => {
      return sql`(${studentId}, ${JSON.stringify(rekeyed(JSON.parse(result), newKeys, subjectKey))})`
    })
    await sql`with rekeyed (id, result) as (values ${sql.join(values)})
      update results set result = rekeyed.result
      from rekeyed where "studentId" = rekeyed.id and "testId" = ${id}`.execute(db)
    await db
      .insertInto('staleStudents')
      .values(some.map(({ studentId }) => ({ networkId, studentId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
}

async function refoldItem(db: Queries, id: string, findTopic: TopicFinder) {
  const item = await db
    .selectFrom('items')
    .select(['id', 'networkId', 'title', 'subject', 'topics', 'questions'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  const questions: { topic: string }[] = JSON.parse(item.questions)
  await rekeyResults(db, item, [...new Set(questions.map(({ topic }) => topic))])

  const names: string[] = JSON.parse(item.topics)
  const topics = [...new Set(names.map((name) => findTopic(item.networkId, name)?.name ?? name))]
  const withKeptTopics = questions.map((question) => {
    const kept = question.topic && findTopic(item.networkId, question.topic)
    return kept ? { ...question, topic: kept.name, topicId: kept.id } : question
  })
  await db
    .updateTable('items')
    .set({
      search: fold([item.title, item.subject, ...topics].join(' ')).slice(0, ITEM_SEARCH_LENGTH),
      topics: JSON.stringify(topics),
      questions: JSON.stringify(withKeptTopics),
    })
    .where('id', '=', id)
    .execute()
}

/** Folds all stored text again, for every script, and gives lists a column to be sorted by. */
export const refold: Migration = async (schema) => {
  const db = schema.queries as Queries
  const findTopic = await mergeTopics(db)
  for (const { id } of await db.selectFrom('items').select('id').execute()) {
    await refoldItem(db, id, findTopic)
  }

  for (const table of ['users', 'schools', 'groups', 'topics'] as const) {
    await db.schema.dropIndex(`${table}_networkId_search`).execute()
    await schema.addColumn(table, 'sortKey', text, '')
    const rows =
      table === 'users'
        ? await db.selectFrom(table).select(['id', 'displayName as name', 'email']).execute()
        : await db.selectFrom(table).select(['id', 'name']).execute()
    await storeNames(db, table, rows)
    await schema.index(table, ['networkId', 'sortKey'])
    await schema.index(table, ['networkId', 'search'], { unique: table === 'topics' })
  }
}
