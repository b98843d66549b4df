import { mediaIdOf, t, uploadSizeProblem } from '@hybrid-school/core'
import {
  convertForeignHtml,
  convertPlainText,
  describeLosses,
  mediaHtml,
  picturesInRtf,
  pictureSourcesIn,
  type Loss,
} from '@hybrid-school/core/foreign'
import { hexToBytes } from '@noble/hashes/utils.js'
import type { Pasted } from './clipboard'
import { isWaiting } from './media'
import type { EditorProps } from './types'

export { splitIntoSections } from '@hybrid-school/core/foreign'

type Destination = Pick<EditorProps, 'addMedia'>

const dataUrlOf = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(file)
  })

/** The HTML of files that came with no text, and why any was left out. */
async function convertFiles(files: File[], { addMedia }: Destination) {
  const notices = []
  let html = ''
  for (const file of files) {
    const { name, type, size } = file
    const isSound = type.startsWith('audio/')
    const problem = uploadSizeProblem(isSound ? 'sound' : 'picture', size)
    if (!addMedia) notices.push(t('{name} was left out, as files cannot go here.', { name }))
    else if (!isSound && !type.startsWith('image/')) {
      notices.push(t('{name} was left out: it is not a picture or a sound.', { name }))
    } else if (problem) notices.push(t(problem))
    else {
      const src = await addMedia({ name, dataUrl: await dataUrlOf(file) })
      if (src) html += mediaHtml(isSound ? 'audio' : 'img', src)
    }
  }
  return { html, notices }
}

/** The bytes of the HTML's pictures, by their address, as far as the clipboard has them. */
async function picturesAtHand({ html, rtf, files, text }: Pasted) {
  const sources = pictureSourcesIn(html)
  const found = new Map(
    sources.filter((src) => src.startsWith('data:image/')).map((src) => [src, src]),
  )

  // "Copy image" gives the picture's address and its bytes. With text, the file is a picture of it all.
  const [file] = files
  const [only = ''] = sources
  if (sources.length === 1 && file?.type.startsWith('image/') && ['', only].includes(text.trim())) {
    return found.set(only, await dataUrlOf(file))
  }

  const local = sources.filter((src) => src.startsWith('file:'))
  const inRtf = local.length > 0 ? picturesInRtf(rtf) : []
  // Otherwise a picture might land in another's place.
  if (inRtf.length !== local.length) return found
  for (const [index, { type, hex }] of inRtf.entries()) {
    if (type) found.set(local[index]!, await dataUrlOf(new Blob([hexToBytes(hex)], { type })))
  }
  return found
}

/** A paste or a drop in our vocabulary, with a sentence for each thing that could not be kept. */
export async function convertPasted(pasted: Pasted, essay: boolean, destination: Destination) {
  const { addMedia } = destination
  if (!pasted.html && !pasted.googleEquations) {
    return pasted.files.length > 0
      ? convertFiles(pasted.files, destination)
      : { html: convertPlainText(pasted.text), notices: [] }
  }
  const added = new Map<string, string | undefined>()
  for (const [src, dataUrl] of addMedia ? await picturesAtHand(pasted) : []) {
    added.set(src, await addMedia?.({ name: t('Pasted picture'), dataUrl }))
  }
  const { html, losses } = convertForeignHtml(pasted.html, {
    essay,
    mediaFor: (src) => (mediaIdOf(src) || isWaiting(src) ? src : added.get(src)),
  })
  losses.push(...Array<Loss>(pasted.googleEquations).fill({ kind: 'googleEquation' }))
  return { html, notices: describeLosses(losses).map((loss) => t(loss)) }
}
