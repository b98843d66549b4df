import { t } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { Button } from '../../components/ui'
import { unlockAccount, type Account } from '../../stores/accounts'
import { PIN_LENGTH, type PinVerdict } from '../../stores/pins'
import { AuthFrame } from './AuthFrame'
import { DigitBoxes } from './DigitBoxes'

interface UnlockProps {
  account: Account
  onForgot: () => void
  onBack: () => void
}

function refusalOf(verdict?: PinVerdict) {
  if (!verdict || verdict.opens) return undefined
  if (verdict.waitMs === 0) return t('That is not the PIN.')
  const minutes = Math.ceil(verdict.waitMs / 60_000)
  return t(
    'Too many wrong tries. Try again in {minutes, plural, one {# minute} other {# minutes}}.',
    { minutes },
  )
}

export function Unlock({ account, onForgot, onBack }: UnlockProps) {
  const [pin, setPin] = useState('')
  const unlock = useMutation({
    mutationFn: (digits: string) => unlockAccount(account.key, digits),
    onSettled: () => setPin(''),
  })

  function type(digits: string) {
    if (unlock.isPending) return
    setPin(digits)
    if (digits.length === PIN_LENGTH) unlock.mutate(digits)
  }

  return (
    <AuthFrame
      title={account.user.displayName}
      detail={t('Enter your PIN. It works with no connection.')}
    >
      <DigitBoxes
        onNavy
        secret
        label={t('PIN')}
        length={PIN_LENGTH}
        value={pin}
        onChange={type}
        error={unlock.error ? failureMessage(unlock.error) : refusalOf(unlock.data)}
      />
      <Button variant="linkOnNavy" label={t('I forgot my PIN')} onPress={onForgot} />
      <Button
        variant="linkOnNavy"
        label={t(/* translators: a button that goes back */ 'Back')}
        onPress={onBack}
      />
    </AuthFrame>
  )
}
