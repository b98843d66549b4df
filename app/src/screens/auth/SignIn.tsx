import { zodResolver } from '@hookform/resolvers/zod'
import {
  CODE_LENGTH,
  CodeCheck,
  CodeRequest,
  phrase,
  t,
  type CodeDelivery,
  type Phrase,
  type SignedIn,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useMemo, useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { fetchHealth, requestCode, verifyCode } from '../../api/auth'
import { createApiClient, type ApiClient } from '../../api/client'
import { Button, OfflineBanner, TextField, toast } from '../../components/ui'
import { closeAccount } from '../../offline/engine/leaving'
import { addAccount, useDevice } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { CardStep } from './CardStep'
import { DemoAccounts } from './DemoAccounts'
import { DigitBoxes } from './DigitBoxes'
import { SubmitButton } from './SubmitButton'
import { usePatientRequest } from './usePatientRequest'

const CODE_WORDS: Record<CodeDelivery, { promise: Phrase; whereToLook: Phrase }> = {
  mailed: {
    promise: phrase('We will e-mail you a code. There is no password.'),
    whereToLook: phrase('Check your e-mail'),
  },
  printed: {
    promise: phrase('This server sends no e-mail. It prints your code where it was started.'),
    whereToLook: phrase('Look where the server runs'),
  },
  none: {
    promise: phrase('This server sends no e-mail. Ask your administrator for a code.'),
    whereToLook: phrase('Enter your code'),
  },
}

type Step = 'email' | 'asked' | 'given' | 'card' | 'unlinked' | 'closedCard'

interface SignInProps {
  serverUrl: string
  /** For an account that is already on this device. The school may have corrected it since; null if they have none. */
  knownEmail?: string | null
  onDone?: () => void
  /** Ways out, under the first form. */
  children?: ReactNode
}

export function SignIn({ serverUrl, knownEmail, onDone, children }: SignInProps) {
  const api = useMemo(() => createApiClient(serverUrl), [serverUrl])
  const [step, setStep] = useState<Step>(knownEmail === null ? 'card' : 'email')
  const [email, setEmail] = useState(knownEmail ?? '')
  const health = useQuery({
    queryKey: ['health', serverUrl],
    queryFn: () => fetchHealth(api),
    meta: { persist: false },
  })
  const sampleData = health.data?.demo ?? false
  const codes = health.data?.codes ?? 'mailed'

  async function finish({ token, membership, ...identity }: SignedIn) {
    if (!membership) {
      const { id, email } = identity.user
      setStep(email ? 'unlinked' : 'closedCard')
      // A token that merely expired has not told the device that its account was closed since.
      const closed = useDevice
        .getState()
        .accounts.find(
          (on) =>
            on.serverUrl === serverUrl && (email ? on.user.email === email : on.user.id === id),
        )
      return closed && closeAccount(closed.key)
    }
    await addAccount({ ...identity, membership, serverUrl, sampleData }, token)
    onDone?.()
  }

  if (step === 'unlinked' || step === 'closedCard') {
    return (
      <AuthFrame
        title={t('Your account is not linked to a school yet.')}
        detail={
          step === 'unlinked'
            ? t('Ask your school to add {email}, then sign in again.', { email })
            : t('Your school has closed this account.')
        }
      >
        <Button variant="accent" label={t('Back to sign-in')} onPress={() => setStep('email')} />
      </AuthFrame>
    )
  }
  if (step === 'card') {
    return (
      <CardStep api={api} onSignedIn={finish}>
        <Button
          variant="linkOnNavy"
          label={t('Use an e-mail address')}
          onPress={() => setStep('email')}
        />
        {children}
      </CardStep>
    )
  }
  if (step !== 'email') {
    return (
      <CodeStep
        api={api}
        email={email}
        title={t(CODE_WORDS[step === 'asked' ? codes : 'none'].whereToLook)}
        codes={codes}
        onSignedIn={finish}
        onBack={() => setStep('email')}
      />
    )
  }
  return (
    <AuthFrame title={t('Sign in')} detail={sampleData ? undefined : t(CODE_WORDS[codes].promise)}>
      <OfflineBanner message={t('You are offline. Signing in needs a connection.')} />
      {sampleData && (
        <DemoAccounts api={api} onlyEmail={knownEmail ?? undefined} onSignedIn={finish} />
      )}
      <EmailForm
        api={api}
        email={email}
        canAsk={codes !== 'none'}
        onNext={(address, asked) => {
          setEmail(address)
          setStep(asked ? 'asked' : 'given')
        }}
      />
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t('I have a card')}
        onPress={() => setStep('card')}
      />
      {children}
    </AuthFrame>
  )
}

interface EmailFormProps {
  api: ApiClient
  email: string
  canAsk: boolean
  onNext: (email: string, asked: boolean) => void
}

function EmailForm({ api, email, canAsk, onNext }: EmailFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(CodeRequest),
    defaultValues: { email },
  })
  const { field, fieldState } = useController({ control, name: 'email' })
  const request = usePatientRequest(async (address: string) => {
    await requestCode(api, address)
    onNext(address, true)
  })
  const send = () => void handleSubmit((form) => request.send(form.email))()
  const goOn = () => void handleSubmit((form) => onNext(form.email, false))()
  return (
    <>
      <TextField
        onNavy
        label={t('E-mail address')}
        placeholder={t(/* translators: an example of an address */ 'name@school.org')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={canAsk ? send : goOn}
        error={fieldState.error?.message ?? request.error}
      />
      {canAsk && <SubmitButton label={t('Send code')} request={request} onPress={send} />}
      {/* For a code from an administrator, which asking for another would only confuse. */}
      <Button
        variant={canAsk ? 'linkOnNavy' : 'accent'}
        label={t('I already have a code')}
        onPress={goOn}
      />
    </>
  )
}

interface CodeStepProps {
  api: ApiClient
  email: string
  title: string
  codes: CodeDelivery
  onSignedIn: (reply: SignedIn) => Promise<void>
  onBack: () => void
}

function CodeStep({ api, email, title, codes, onSignedIn, onBack }: CodeStepProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(CodeCheck),
    defaultValues: { email, code: '' },
  })
  const { field, fieldState } = useController({ control, name: 'code' })
  const verify = usePatientRequest(async (code: string) =>
    onSignedIn(await verifyCode(api, email, code)),
  )
  const resend = usePatientRequest(async () => {
    await requestCode(api, email)
    reset()
    verify.clearError()
    toast(codes === 'printed' ? t('The server printed a new code.') : t('We sent a new code.'))
  })
  const submit = () => void handleSubmit((form) => verify.send(form.code))()
  return (
    <AuthFrame
      title={title}
      detail={t('Enter the {length}-digit code for {email}.', { length: CODE_LENGTH, email })}
    >
      <DigitBoxes
        onNavy
        label={t(/* translators: the digits that sign someone in */ 'Code')}
        length={CODE_LENGTH}
        value={field.value}
        onChange={(digits) => {
          field.onChange(digits)
          verify.clearError()
          resend.clearError()
        }}
        onSubmit={submit}
        error={resend.error ?? fieldState.error?.message ?? verify.error}
      />
      <SubmitButton label={t('Sign in')} request={verify} onPress={submit} />
      {codes !== 'none' && (
        <Button
          variant="linkOnNavy"
          label={t('Send a new code')}
          busy={resend.busy}
          onPress={resend.send}
        />
      )}
      <Button
        variant="linkOnNavy"
        label={t(/* translators: a button that goes back */ 'Back')}
        onPress={onBack}
      />
    </AuthFrame>
  )
}
