import { fold, formatNumber, parseDecimal, readScore, t, type MarkSheet } from '@hybrid-school/core'

export type Student = MarkSheet['students'][number]
type Questions = MarkSheet['questions']

/** One student's scores as they were typed, by question id. */
export type TypedScores = Record<string, string | undefined>

export const savedScores = ({ paper }: Student) => paper?.scorePerQuestion ?? []

export const storedScores = (questions: Questions, { paper }: Student): TypedScores =>
  Object.fromEntries(
    questions.map(({ id }, at) => [id, paper ? formatNumber(paper.scorePerQuestion[at] ?? 0) : '']),
  )

/** Undefined until every question has a score: a blank is never taken for a zero. */
export function readScores(questions: Questions, typed: TypedScores) {
  const scores = questions.map(({ id, points }) => readScore(typed[id] ?? '', points))
  return scores.every((score) => score !== undefined) ? scores : undefined
}

export function isChanged(questions: Questions, student: Student, typed: TypedScores | undefined) {
  const stored = storedScores(questions, student)
  return !!typed && questions.some(({ id }) => (typed[id] ?? '').trim() !== stored[id])
}

/** "Okafor, Amara" is "amara okafor". */
const nameKey = (name: string) =>
  fold(name)
    .split(/[\s,]+/)
    .filter(Boolean)
    .sort()
    .join(' ')

const isScore = (cell: string) => parseDecimal(cell) !== null

/** Cells are parted by tabs, as a spreadsheet copies them, or semicolons; failing those, by spaces. */
function splitLine(line: string, questionCount: number) {
  if (/[\t;]/.test(line)) {
    const [first = '', ...rest] = line.split(/[\t;]/).map((cell) => cell.trim())
    while (rest.at(-1) === '') rest.pop()
    return first && !isScore(first)
      ? { name: first, cells: rest }
      : { name: '', cells: [first, ...rest] }
  }
  const words = line.trim().split(/\s+/)
  const afterName = words.map(isScore).lastIndexOf(false) + 1
  // A name may end in a number.
  const start = afterName === 0 ? 0 : Math.max(afterName, words.length - questionCount)
  return { name: words.slice(0, start).join(' '), cells: words.slice(start) }
}

/**
 * Reads pasted lines, each a name and then a score for each question. Lines with no names are matched
 * by their order, but only if there is one for every student, since one gap would shift all the rest.
 */
export function readPaste(text: string, { questions, students }: MarkSheet) {
  const typed = new Map<string, TypedScores>()
  const problems: string[] = []
  const lines = text
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((line) => splitLine(line, questions.length))
  const inOrder = lines.every(({ name }) => !name)
  if (inOrder && lines.length !== students.length) {
    problems.push(
      t(
        'Without names, paste one line for each of the {students} students, not {lines}. Leave a line empty for someone who did not sit it.',
        { lines: lines.length, students: students.length },
      ),
    )
    return { typed, problems }
  }

  const keys = students.map(({ displayName }) => nameKey(displayName))
  lines.forEach(({ name, cells }, at) => {
    if (cells.every((cell) => !cell)) return
    const [line, key] = [at + 1, nameKey(name)]
    const [student, namesake] = inOrder
      ? [students[at]]
      : students.filter((_, place) => keys[place] === key)
    const isHeadings = at === 0 && !student && !cells.some(isScore)
    if (isHeadings) return
    if (!student) {
      problems.push(t('Line {line}: nobody in this group is called “{name}”.', { line, name }))
    } else if (namesake) {
      problems.push(
        t('Line {line}: two students are called “{name}”. Type their marks in.', { line, name }),
      )
    } else if (typed.has(student.studentId)) {
      problems.push(t('Line {line}: “{name}” is there twice.', { line, name }))
    } else if (cells.length > questions.length) {
      problems.push(
        t(
          'Line {line}: there are {found} scores, but the test has {count, plural, one {# question} other {# questions}}.',
          {
            line,
            found: cells.length,
            count: questions.length,
          },
        ),
      )
    } else {
      typed.set(
        student.studentId,
        Object.fromEntries(questions.map(({ id }, place) => [id, cells[place] ?? ''])),
      )
    }
  })
  return { typed, problems }
}
