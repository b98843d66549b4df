import { t } from '@hybrid-school/core'
import { ActivityIndicator } from 'react-native'
import { Button, Inline, Text } from '../../components/ui'
import { colors } from '../../theme'

interface SubmitButtonProps {
  label: string
  request: { busy: boolean; slow: boolean }
  onPress: () => void
}

export function SubmitButton({ label, request: { busy, slow }, onPress }: SubmitButtonProps) {
  return (
    <>
      {slow && (
        <Inline role="status">
          <ActivityIndicator aria-hidden color={colors.onNavyAccent} />
          <Text color="onNavyAccent">{t('This is taking longer than usual.')}</Text>
        </Inline>
      )}
      <Button
        variant="accent"
        label={slow ? t('Try again') : label}
        iconAfter={slow ? 'refresh' : 'arrow-forward'}
        busy={busy}
        onPress={onPress}
      />
    </>
  )
}
