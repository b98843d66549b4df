import { CARD_CODE_LENGTH, foldCode, t, type SignedIn } from '@hybrid-school/core'
import { useState, type ReactNode } from 'react'
import { verifyCard } from '../../api/auth'
import type { ApiClient } from '../../api/client'
import { CodeField } from '../../components/codes/CodeField'
import { OfflineBanner } from '../../components/ui'
import { AuthFrame } from './AuthFrame'
import { SubmitButton } from './SubmitButton'
import { usePatientRequest } from './usePatientRequest'

interface CardStepProps {
  api: ApiClient
  onSignedIn: (reply: SignedIn) => Promise<void>
  children: ReactNode
}

const isCardCode = (text: string) => foldCode(text).length === CARD_CODE_LENGTH

export function CardStep({ api, onSignedIn, children }: CardStepProps) {
  const [code, setCode] = useState('')
  const [problem, setProblem] = useState<string>()
  const verify = usePatientRequest(async (code: string) => onSignedIn(await verifyCard(api, code)))

  function enter(text: string) {
    setCode(text)
    setProblem(undefined)
    verify.clearError()
  }
  function submit() {
    if (isCardCode(code)) return verify.send(code)
    setProblem(t('The code has {count} letters and digits.', { count: CARD_CODE_LENGTH }))
  }
  function takeScan(text: string) {
    if (!isCardCode(text)) return setProblem(t('That is not a sign-in card.'))
    enter(text)
    verify.send(text)
  }

  return (
    <AuthFrame title={t('Sign in with your card')} detail={t('Type its code, or scan it.')}>
      <OfflineBanner message={t('You are offline. Signing in needs a connection.')} />
      <CodeField
        onNavy
        label={t('Card code')}
        value={code}
        onChangeText={enter}
        onSubmitEditing={submit}
        onScanned={takeScan}
        error={problem ?? verify.error}
      />
      <SubmitButton label={t('Sign in')} request={verify} onPress={submit} />
      {children}
    </AuthFrame>
  )
}
