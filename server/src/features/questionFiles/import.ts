import { hash, randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import {
  CONTENT_LIMITS,
  phrase,
  Test,
  wordIn,
  type ClassImport,
  type ImportProblem,
  type ImportQuery,
} from '@hybrid-school/core'
import { compiled } from '../../platform/compiled'
import { toFlag, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { paced, REST_MS } from '../../platform/pace'
import type { Readers } from '../../platform/workers/readers'
import { presentClass } from '../items/classes/present'
import { toStoredQuestion } from '../items/questions'
import { emptyDraft } from '../items/save'
import type { ItemRow } from '../items/tables'
import { presentTest } from '../items/tests/present'
import { localeOf } from '../roster/readerLocale'
import type { Draft, Problem } from './drafts'
import { mended } from './mend'
import { alreadyIn } from './shape'
import { createOnce } from './store'
import { prepareClass, prepareTests } from './tasks'

type Fields = Draft['fields'] & { freeForPractice: boolean }

/** The row that saving would make, but for the spelling of topics that the network has already. */
function unsavedRow(scope: Scope, fields: Fields): ItemRow {
  const questions = fields.questions.map((question) =>
    toStoredQuestion(question, (name) => (name ? { id: '', name } : undefined)),
  )
  return {
    ...emptyDraft(scope, 'test', randomUUID(), undefined),
    title: fields.title,
    shuffleOptions: toFlag(fields.shuffleOptions),
    shuffleQuestions: toFlag(fields.shuffleQuestions),
    freeForPractice: toFlag(fields.freeForPractice),
    topics: toJson([...new Set(questions.flatMap(({ topic }) => topic || []))]),
    partIds: toJson(questions.map(({ id }) => id)),
    questions: toJson(questions),
    passages: toJson(fields.passages),
  }
}

function saveDraft(scope: Scope, { source, origins }: Draft, fields: Fields) {
  const fingerprints = origins.map(({ fingerprint }) => fingerprint)
  const digest = hash('sha256', [fields.title, ...fingerprints].join())
  const ids = fields.questions.map(({ id }) => id!)
  return createOnce(scope, 'test', fields, {
    source,
    digest,
    fingerprints: toJson({ ids, fingerprints }),
  })
}

async function worded(scope: Scope, problems: Problem[]) {
  const locale = await localeOf(scope)
  const all: ImportProblem[] = []
  for await (const { words, ...problem } of paced(problems))
    all.push({ ...problem, message: wordIn(locale, words) })
  return all
}

/** A `TestImport`, already as JSON: thousands of questions are too many to check and encode in one turn. */
export async function importTests(
  readers: Readers,
  scope: Scope,
  bytes: Uint8Array,
  { filename, dryRun, freeForPractice = false }: ImportQuery,
) {
  const { drafts, problems, pictures } = await readers.run(scope, Infinity, prepareTests, {
    name: filename,
    bytes,
  })
  const tests: string[] = []
  for (const json of drafts) {
    await setTimeout(REST_MS)
    const draft = JSON.parse(json) as Draft
    const { questions, passages } = draft.fields
    const placeOf = (question = questions[0]!) => {
      const { position, file } = draft.origins[questions.indexOf(question)]!
      return { position, file }
    }
    try {
      const { content, notes } = await mended(readers, scope, draft.fields, pictures)
      const fields = { ...content, freeForPractice }
      const { item, isNew } = dryRun
        ? { item: unsavedRow(scope, fields), isNew: true }
        : await saveDraft(scope, draft, fields)
      if (!isNew) throw new ApiError('conflict', alreadyIn(item.title, questions.length))
      for (const { field, words } of notes) {
        const [list, at] = field.split('.')
        const question =
          list === 'questions'
            ? questions[Number(at)]
            : questions.find(({ passageId }) => passageId === passages[Number(at)]!.id)
        problems.push({ ...placeOf(question), questionId: question?.id, words, skipped: false })
      }
      await setTimeout(REST_MS)
      tests.push(JSON.stringify(compiled(Test).parse(await presentTest(scope, item))))
    } catch (error) {
      // A busy server is no fault of the file's, and sending it again makes no doubles.
      if (!(error instanceof ApiError) || error.status >= 429) throw error
      const words = phrase('“{name}”: {cause}', { name: draft.fields.title, cause: error.words })
      problems.push({ ...placeOf(), words, skipped: true })
    }
  }
  return `{"tests":[${tests.join()}],"problems":${JSON.stringify(await worded(scope, problems))}}`
}

export async function importClass(
  readers: Readers,
  scope: Scope,
  bytes: Uint8Array,
  name: string,
): Promise<ClassImport> {
  const { title, blocks, notes, pictures } = await readers.run(scope, Infinity, prepareClass, {
    name,
    bytes,
  })
  if (blocks.length > CONTENT_LIMITS.parts)
    throw new ApiError(
      'too_large',
      phrase('Use at most {most} parts.', { most: CONTENT_LIMITS.parts }),
    )
  const clean = await mended(readers, scope, { title, blocks }, pictures)
  const record = {
    source: title,
    digest: hash('sha256', JSON.stringify(blocks)),
    fingerprints: toJson({ ids: [], fingerprints: [] }),
  }
  const { item, isNew } = await createOnce(scope, 'class', clean.content, record)
  const said = isNew
    ? [...notes, ...clean.notes.map(({ words }) => words)]
    : [phrase('You have imported this file before. This is the class that it became.')]
  const problems = said.map((words) => ({ position: 0, words, skipped: !isNew }))
  return { class: await presentClass(scope, item), problems: await worded(scope, problems) }
}
