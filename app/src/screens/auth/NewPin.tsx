import { t } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Button } from '../../components/ui'
import { setPin } from '../../stores/accounts'
import { PIN_LENGTH } from '../../stores/pins'
import { useAccount } from '../../stores/session'
import { AuthFrame } from './AuthFrame'
import { DigitBoxes } from './DigitBoxes'
import { confirmSignOut } from './signOut'

/** Asks for a PIN twice, then sets it for the open account. */
export function NewPin({ onNavy, onSaved }: { onNavy?: boolean; onSaved?: () => void }) {
  const { key } = useAccount()
  const [first, setFirst] = useState<string>()
  const [digits, setDigits] = useState('')
  const [problem, setProblem] = useState<string>()

  function startOver(reason: string) {
    setFirst(undefined)
    setProblem(reason)
  }
  const save = useMutation({
    mutationFn: (pin: string) => setPin(key, pin),
    onSuccess: () => onSaved?.(),
    onError: () => startOver(t('The PIN could not be saved. Try again.')),
  })

  function type(typed: string) {
    setProblem(undefined)
    if (typed.length < PIN_LENGTH) return setDigits(typed)
    setDigits('')
    if (!first) setFirst(typed)
    else if (typed === first) save.mutate(typed)
    else startOver(t('The two PINs were different. Start again.'))
  }

  return (
    <DigitBoxes
      secret
      onNavy={onNavy}
      hideLabel={false}
      label={first ? t('Repeat the PIN') : t('New PIN')}
      length={PIN_LENGTH}
      value={digits}
      onChange={type}
      error={problem}
    />
  )
}

/** On a shared device every account has a PIN, or the next person could walk into it. */
export function RequiredPin() {
  const account = useAccount()
  return (
    <AuthFrame
      title={t('Choose a PIN')}
      detail={t(
        'Other people use this device. {length} digits keep your account yours, even offline.',
        { length: PIN_LENGTH },
      )}
    >
      <NewPin onNavy />
      <Button
        variant="linkOnNavy"
        label={t('Sign out')}
        onPress={() => void confirmSignOut(account)}
      />
    </AuthFrame>
  )
}
