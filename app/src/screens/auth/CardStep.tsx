import { CARD_CODE_LENGTH, codeInCardLink, foldCode, t, type SignedIn } from '@hybrid-school/core'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { verifyCard } from '../../api/auth'
import type { ApiClient } from '../../api/client'
import { CodeField } from '../../components/codes/CodeField'
import { OfflineBanner } from '../../components/ui'
import { AuthFrame } from './AuthFrame'
import { SubmitButton } from './SubmitButton'
import { usePatientRequest } from './usePatientRequest'

interface CardStepProps {
  api: ApiClient
  /** From the link that opened the app. It is tried at once. */
  linkedCode?: string
  onSignedIn: (reply: SignedIn) => Promise<void>
  children: ReactNode
}

export function CardStep({ api, linkedCode, onSignedIn, children }: CardStepProps) {
  const [code, setCode] = useState(linkedCode ?? '')
  const [problem, setProblem] = useState<string>()
  const verify = usePatientRequest(async (code: string) => onSignedIn(await verifyCard(api, code)))

  function enter(text: string) {
    setCode(text)
    setProblem(undefined)
    verify.clearError()
  }
  function submit(text = code) {
    if (foldCode(text).length === CARD_CODE_LENGTH) return verify.send(text)
    setProblem(t('The code has {count} letters and digits.', { count: CARD_CODE_LENGTH }))
  }
  function takeScan(text: string) {
    const scanned = codeInCardLink(text)
    if (!scanned) return setProblem(t('That is not a sign-in card.'))
    enter(scanned)
    submit(scanned)
  }
  const tryLink = useEffectEvent(verify.send)
  useEffect(() => {
    if (linkedCode) tryLink(linkedCode)
  }, [linkedCode])

  return (
    <AuthFrame title={t('Sign in with your card')} detail={t('Type its code, or scan it.')}>
      <OfflineBanner message={t('You are offline. Signing in needs a connection.')} />
      <CodeField
        onNavy
        label={t('Card code')}
        value={code}
        onChangeText={enter}
        onSubmitEditing={() => submit()}
        onScanned={takeScan}
        error={problem ?? verify.error}
      />
      <SubmitButton label={t('Sign in')} request={verify} onPress={() => submit()} />
      {children}
    </AuthFrame>
  )
}
