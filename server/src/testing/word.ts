import { strToU8, zipSync } from 'fflate'

const OFFICE = 'http://schemas.openxmlformats.org'
const SPACES = `xmlns:w="${OFFICE}/wordprocessingml/2006/main" xmlns:m="${OFFICE}/officeDocument/2006/math"`

const level = (depth: number, format: string) =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/></w:lvl>`

export const words = (text: string, { bold = false, highlighted = false } = {}) =>
  `<w:r><w:rPr>${bold ? '<w:b/>' : ''}${highlighted ? '<w:highlight w:val="yellow"/>' : ''}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`

/** Of text, or of runs. At depth 0 Word numbers it, and at depth 1 it letters it. */
export function paragraph(content: string, depth?: number) {
  const listed = `<w:pPr><w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="1"/></w:numPr></w:pPr>`
  return `<w:p>${depth === undefined ? '' : listed}${content.startsWith('<') ? content : words(content)}</w:p>`
}

export const wordFile = (...paragraphs: string[]) =>
  Buffer.from(
    zipSync({
      'word/document.xml': strToU8(
        `<w:document ${SPACES}><w:body>${paragraphs.join('')}</w:body></w:document>`,
      ),
      'word/numbering.xml': strToU8(
        `<w:numbering ${SPACES}><w:abstractNum w:abstractNumId="0">${level(0, 'decimal')}${level(1, 'lowerLetter')}</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`,
      ),
    }),
  )
