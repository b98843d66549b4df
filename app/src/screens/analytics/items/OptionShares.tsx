import {
  formatShare,
  optionLetter,
  readableText,
  rulesOf,
  t,
  type QuestionAnalysis,
} from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { RichText } from '../../../components/richText'
import { Badge, ProgressBar, Stack, Text } from '../../../components/ui'
import { space } from '../../../theme'

interface OptionSharesProps extends Pick<
  QuestionAnalysis,
  'kind' | 'format' | 'options' | 'correct' | 'optionShares'
> {
  /** The option that may be the real key. */
  likelyKey?: number | null
}

export function OptionShares(question: OptionSharesProps) {
  const { format, options, correct, optionShares, likelyKey } = question
  const { tally } = rulesOf(question)
  const lettered = tally === 'options'
  return options.map((text, option) => {
    const isKey = correct.includes(option)
    const share = optionShares[option]
    return (
      <Stack key={option} gap="xs">
        <View style={styles.line}>
          {lettered && <Text variant="strong">{optionLetter(option)}</Text>}
          <View style={styles.words}>
            <RichText variant="strong" {...{ text, format }} />
          </View>
          {isKey && <Badge tone="good" label={t(/* translators: the correct answer */ 'Key')} />}
          {share !== undefined && (
            <Text variant="strong" style={styles.share}>
              {formatShare(share)}
            </Text>
          )}
        </View>
        <ProgressBar
          label={
            lettered
              ? t(/* translators: the students who chose an option */ 'Chose {letter}', {
                  letter: optionLetter(option),
                })
              : readableText(text, format)
          }
          percent={100 * (share ?? 0)}
          color={
            isKey || tally === 'parts' ? 'navy' : option === likelyKey ? 'accent' : 'onNavyMuted'
          }
        />
      </Stack>
    )
  })
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
  share: { marginLeft: 'auto', flexShrink: 0 },
})
