import { mapQuestionTexts } from '../questions'
import type { TextFormat } from '../rich'

type Written = Parameters<typeof mapQuestionTexts>[0] & { format?: TextFormat | null }

/** The parts of an item, or of a change to one, that can hold HTML. */
export interface RichContent {
  blocks?: { type: string; html?: string | null; mediaUrl?: string | null }[]
  questions?: Written[]
  passages?: { html: string }[]
}

/** Some HTML, and its path in the item, such as `questions.0.options.2`. */
export interface RichField {
  html: string
  field: string
}

/** The content with `change` made to each of its HTML texts. */
export function mapRichTexts<Content extends RichContent>(
  content: Content,
  change: (html: string, field: string) => string,
): Content {
  const blocks = content.blocks?.map((block, index) =>
    block.type === 'text' && block.html
      ? { ...block, html: change(block.html, `blocks.${index}.html`) }
      : block,
  )
  const passages = content.passages?.map((passage, index) => ({
    ...passage,
    html: change(passage.html, `passages.${index}.html`),
  }))
  const questions = content.questions?.map((question, index) =>
    question.format === 'html'
      ? mapQuestionTexts(question, (html, path) =>
          change(html, ['questions', index, ...path].join('.')),
        )
      : question,
  )
  return { ...content, blocks, passages, questions }
}

export function richTextsOf(content: RichContent) {
  const texts: RichField[] = []
  mapRichTexts(content, (html, field) => {
    texts.push({ html, field })
    return html
  })
  return texts
}
