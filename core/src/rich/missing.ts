import { phrase, t } from '../messages'

/** The same in every language, so that a flag is found whoever imported it. */
const FLAG = '[⚠ '

/** Stands in a text where an import lacked a picture, until the teacher replaces or removes it. */
export const missingPictureFlag = (name: string) =>
  `${FLAG}${t('Missing picture: {name}', { name })}]`

export const lacksPicture = (text: string) => text.includes(FLAG)

export const LACKS_PICTURE = phrase(
  'A picture is missing here. Add it, and delete the words that mark its place.',
)
