import { formatNumber, phrase, t } from '@hybrid-school/core'
import * as z from 'zod'
import { CheckRow, TextField } from '../../components/ui'
import { KeywordsField, TypedKeywords } from './KeywordsField'
import { problemAt, toNumber, type KindEditor } from './kind'

const Typed = TypedKeywords.extend({
  modelAnswer: z.string().catch(''),
  acceptsPhotos: z.boolean().catch(false),
})

export const essayEditor: KindEditor<'essay', z.infer<typeof Typed>> = {
  addLabel: phrase('Add essay'),
  Typed,
  toTyped: ({ keywords = [], modelAnswer, acceptsPhotos = false }) => ({
    acceptsPhotos,
    keywords: keywords.map(({ term, weight, alternatives = [] }) => ({
      term,
      weight: formatNumber(weight),
      alternatives: alternatives.join('; '),
    })),
    modelAnswer: modelAnswer ?? '',
  }),
  fromTyped: ({ keywords, modelAnswer, acceptsPhotos }) => ({
    ...(acceptsPhotos && { acceptsPhotos }),
    keywords: keywords.map(({ term, weight, alternatives }) => ({
      term,
      weight: toNumber(weight),
      alternatives: alternatives.split(';'),
    })),
    modelAnswer,
  }),
  Editor: (props) => (
    <>
      <KeywordsField {...props} />
      <TextField
        multiline
        label={t('Model answer')}
        value={props.typed.modelAnswer}
        onChangeText={(modelAnswer) => props.onChange({ modelAnswer })}
        error={problemAt(props.errors, 'modelAnswer')}
      />
      <CheckRow
        label={t('Accept photos of handwritten work')}
        detail={t('An answer with a photo always waits for your mark.')}
        checked={props.typed.acceptsPhotos}
        onChange={(acceptsPhotos) => props.onChange({ acceptsPhotos })}
      />
    </>
  ),
}
