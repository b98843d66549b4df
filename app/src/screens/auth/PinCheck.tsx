import { t } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { PIN_LENGTH, type PinVerdict } from '../../stores/pins'
import { DigitBoxes } from './DigitBoxes'

interface PinCheckProps {
  label: string
  onNavy?: boolean
  check: (pin: string) => Promise<PinVerdict>
  onRight?: () => void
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

/** Asks for an account's PIN, and checks it once the last digit is typed. */
export function PinCheck({ label, onNavy, check, onRight }: PinCheckProps) {
  const [pin, setPin] = useState('')
  const checking = useMutation({
    mutationFn: (digits: string) => check(digits),
    onSuccess: ({ opens }) => opens && onRight?.(),
    onSettled: () => setPin(''),
  })

  function type(digits: string) {
    if (checking.isPending) return
    setPin(digits)
    if (digits.length === PIN_LENGTH) checking.mutate(digits)
  }

  return (
    <DigitBoxes
      onNavy={onNavy}
      secret
      hideLabel={!!onNavy}
      label={label}
      length={PIN_LENGTH}
      value={pin}
      onChange={type}
      error={checking.error ? failureMessage(checking.error) : refusalOf(checking.data)}
    />
  )
}
