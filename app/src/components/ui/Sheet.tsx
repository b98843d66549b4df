import { PromptHost } from './PromptHost'
import { SheetFrame, type SheetFrameProps } from './SheetFrame'

export function Sheet({ visible = true, ...frame }: SheetFrameProps & { visible?: boolean }) {
  return visible ? <SheetFrame {...frame} overlay={<PromptHost />} /> : null
}
