import { formatShare, optionLetter, t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { Badge, ProgressBar, Stack, Text } from '../../../components/ui'
import { space } from '../../../theme'

interface OptionSharesProps {
  options: string[]
  correct: number[]
  optionShares: number[]
  /** The option that may be the real key. */
  likelyKey?: number | null
}

export function OptionShares({ options, correct, optionShares, likelyKey }: OptionSharesProps) {
  return options.map((text, option) => {
    const isKey = correct.includes(option)
    const share = optionShares[option]
    return (
      <Stack key={option} gap="xs">
        <View style={styles.line}>
          <Text variant="strong">{`${optionLetter(option)}  ${text}`}</Text>
          {isKey && <Badge tone="good" label={t(/* translators: the correct answer */ 'Key')} />}
          {share !== undefined && (
            <Text variant="strong" style={styles.share}>
              {formatShare(share)}
            </Text>
          )}
        </View>
        <ProgressBar
          label={t(/* translators: the students who chose an option */ 'Chose {letter}', {
            letter: optionLetter(option),
          })}
          percent={100 * (share ?? 0)}
          color={isKey ? 'navy' : option === likelyKey ? 'accent' : 'onNavyMuted'}
        />
      </Stack>
    )
  })
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  share: { marginLeft: 'auto', flexShrink: 0 },
})
