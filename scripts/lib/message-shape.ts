import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage'

interface Placeholder {
  name: string
  type?: string
  branches: string[]
}

const partsOf = (message: CompiledMessage | number): Placeholder[] =>
  Array.isArray(message)
    ? message.flatMap((token) => {
        if (typeof token === 'string') return []
        const [name, type, format] = token
        const cases = (typeof format === 'object' && format) || {}
        const inner = Object.values(cases).flatMap((tokens) => partsOf(tokens as CompiledMessage))
        return [{ name, type, branches: Object.keys(cases) }, ...inner]
      })
    : []

const parse = (text: string) => partsOf(compileMessageOrThrow(text))

const listed = (words: string[]) => [...new Set(words)].sort().join(', ') || 'none'

/** Throws if the message is malformed. */
export const placeholdersOf = (text: string) => parse(text).map(({ name }) => name)

const selectBranchesOf = (text: string) =>
  parse(text)
    .filter(({ type }) => type === 'select')
    .flatMap(({ name, branches }) =>
      branches.filter((branch) => branch !== 'offset').map((branch) => `${name}=${branch}`),
    )

/** Why a translation cannot stand for its English. Plurals may differ, as languages do. */
export function faultOfTranslation(english: string, translation: string | undefined) {
  if (!translation?.trim()) return 'It is not translated.'
  let parts
  try {
    parts = parse(translation)
  } catch (error) {
    return `It is malformed: ${(error as Error).message.split('\n')[0]}`
  }
  const open = parts.find(({ branches }) => branches.length > 0 && !branches.includes('other'))
  if (open) return `{${open.name}} has no "other" branch.`
  const aspects = { placeholders: placeholdersOf, 'select branches': selectBranchesOf }
  for (const [aspect, read] of Object.entries(aspects)) {
    const [wanted, given] = [listed(read(english)), listed(read(translation))]
    if (wanted !== given) return `Its ${aspect} are ${given}; the English has ${wanted}.`
  }
}
