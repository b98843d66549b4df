import { rightInGap, type Question, type TestImport } from '@hybrid-school/core'
import { strToU8, zipSync } from 'fflate'
import { startClassroom } from '../../../testing/classroom'

type Content = string | Uint8Array

export const zipOf = (files: Record<string, Content>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, each]) => [
        path,
        typeof each === 'string' ? strToU8(each) : each,
      ]),
    ),
  )

/** A question's key in its own words, whatever order its options are stored in. */
export function keyOf(question: Question) {
  if (question.kind === 'cloze') return question.gaps.map(rightInGap)
  if ('accepted' in question) return question.accepted
  const right = question.correct.map((option) => question.options[option]!)
  if (question.kind === 'match') return question.stems.map((stem, at) => [stem, right[at]])
  return question.kind === 'multi' ? right.sort() : right
}

export async function startImporting() {
  const classroom = await startClassroom()
  async function send(
    content: Content,
    query = '',
    path = '/tests/import',
    user = classroom.teacher,
  ) {
    const headers = { ...user.headers, 'content-type': 'application/octet-stream' }
    const reply = await classroom.app.inject({
      method: 'POST',
      url: `${path}?${query}`,
      headers,
      payload: Buffer.from(content),
    })
    return { status: reply.statusCode, body: reply.json() }
  }
  async function bring(content: Content, query = '', user = classroom.teacher) {
    const { status, body } = await send(content, query, undefined, user)
    if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`)
    const { tests, problems } = body as TestImport
    const questions = tests.flatMap((test) => test.questions) as Question[]
    return {
      tests,
      problems,
      questions,
      keys: questions.map(keyOf),
      skipped: problems.filter(({ skipped }) => skipped),
    }
  }
  return { ...classroom, send, bring }
}
