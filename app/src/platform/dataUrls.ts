import type { PickedFile } from './pickFile.types'

export function toPickedFile({ name, dataUrl }: { name: string; dataUrl: string }): PickedFile {
  const comma = dataUrl.indexOf(',')
  const [type = '', ...parameters] = dataUrl.slice('data:'.length, comma).split(';')
  const data = dataUrl.slice(comma + 1)
  const binary = parameters.includes('base64') ? atob(data) : unescape(data)
  const read = async (offset: number, length: number) =>
    new Uint8Array(length).map((_, index) => binary.charCodeAt(offset + index))
  return { name, type, bytes: binary.length, read }
}
