import { t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Button } from '../../components/ui'
import { unlockAccount, type Account } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { PinCheck } from './PinCheck'

interface UnlockProps {
  account: Account
  onForgot: () => void
  /** The other ways on from here. */
  children: ReactNode
}

export function Unlock({ account, onForgot, children }: UnlockProps) {
  return (
    <AuthFrame
      title={account.user.displayName}
      detail={t('Enter your PIN. It works with no connection.')}
    >
      <PinCheck onNavy label={t('PIN')} check={(pin) => unlockAccount(account.key, pin)} />
      <Button variant="linkOnNavy" label={t('I forgot my PIN')} onPress={onForgot} />
      {children}
    </AuthFrame>
  )
}
