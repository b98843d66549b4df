import { zodResolver } from '@hookform/resolvers/zod'
import { CODE_LENGTH, CodeCheck, CodeRequest, type SignedIn } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useMemo, useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { fetchHealth, requestCode, verifyCode } from '../../api/auth'
import { createApiClient, type ApiClient } from '../../api/client'
import { Button, OfflineBanner, TextField, toast } from '../../components/ui'
import { addAccount } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { DemoAccounts } from './DemoAccounts'
import { DigitBoxes } from './DigitBoxes'
import { SubmitButton } from './SubmitButton'
import { usePatientRequest } from './usePatientRequest'

interface SignInProps {
  serverUrl: string
  /** For an account that is already on this device. */
  knownEmail?: string
  onDone?: () => void
  /** Ways out, under the e-mail form. */
  children?: ReactNode
}

export function SignIn({ serverUrl, knownEmail, onDone, children }: SignInProps) {
  const api = useMemo(() => createApiClient(serverUrl), [serverUrl])
  const [step, setStep] = useState<'email' | 'code' | 'unlinked'>('email')
  const [email, setEmail] = useState(knownEmail ?? '')
  const health = useQuery({
    queryKey: ['health', serverUrl],
    queryFn: () => fetchHealth(api),
    meta: { persist: false },
  })
  const sampleData = health.data?.demo ?? false

  async function finish({ token, membership, ...identity }: SignedIn) {
    if (!membership) return setStep('unlinked')
    await addAccount({ ...identity, membership, serverUrl, sampleData }, token)
    onDone?.()
  }

  if (step === 'unlinked') {
    return (
      <AuthFrame
        title="Your account is not linked to a school yet."
        detail={`Ask your school to add ${email}, then sign in again.`}
      >
        <Button variant="accent" label="Back to sign-in" onPress={() => setStep('email')} />
      </AuthFrame>
    )
  }
  if (step === 'code')
    return <CodeStep api={api} email={email} onSignedIn={finish} onBack={() => setStep('email')} />
  return (
    <AuthFrame
      title="Sign in"
      detail={sampleData ? undefined : 'We will e-mail you a code. There is no password.'}
    >
      <OfflineBanner message="You are offline. Signing in needs a connection." />
      {sampleData && <DemoAccounts api={api} onlyEmail={knownEmail} onSignedIn={finish} />}
      <EmailForm
        api={api}
        email={email}
        fixed={!!knownEmail}
        onNext={(address) => {
          setEmail(address)
          setStep('code')
        }}
      />
      {children}
    </AuthFrame>
  )
}

interface EmailFormProps {
  api: ApiClient
  email: string
  fixed: boolean
  onNext: (email: string) => void
}

function EmailForm({ api, email, fixed, onNext }: EmailFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(CodeRequest),
    defaultValues: { email },
  })
  const { field, fieldState } = useController({ control, name: 'email' })
  const request = usePatientRequest(async (address: string) => {
    await requestCode(api, address)
    onNext(address)
  })
  const send = () => void handleSubmit((form) => request.send(form.email))()
  return (
    <>
      <TextField
        onNavy
        label="E-mail address"
        placeholder="name@school.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        editable={!fixed}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={send}
        error={fieldState.error?.message ?? request.error}
      />
      <SubmitButton label="Send code" request={request} onPress={send} />
      {/* For a code from an administrator, which asking for another would only confuse. */}
      <Button
        variant="linkOnNavy"
        label="I already have a code"
        onPress={() => void handleSubmit((form) => onNext(form.email))()}
      />
    </>
  )
}

interface CodeStepProps {
  api: ApiClient
  email: string
  onSignedIn: (reply: SignedIn) => Promise<void>
  onBack: () => void
}

function CodeStep({ api, email, onSignedIn, onBack }: CodeStepProps) {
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
    toast('We sent a new code.')
  })
  const submit = () => void handleSubmit((form) => verify.send(form.code))()
  return (
    <AuthFrame
      title="Check your e-mail"
      detail={`Enter the ${CODE_LENGTH}-digit code for ${email}.`}
    >
      <DigitBoxes
        onNavy
        label="Code"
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
      <SubmitButton label="Sign in" request={verify} onPress={submit} />
      <Button
        variant="linkOnNavy"
        label="Send a new code"
        busy={resend.busy}
        onPress={resend.send}
      />
      <Button variant="linkOnNavy" label="Back" onPress={onBack} />
    </AuthFrame>
  )
}
