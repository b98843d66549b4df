import { compareText, t } from '@hybrid-school/core'
import { useState } from 'react'
import { Button, Stack, Text } from '../../components/ui'
import { serverIsFixed } from '../../platform/defaultServer'
import { useDevice, type Account } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { ChooseServer } from './ChooseServer'
import { PersonButton } from './PersonButton'
import { roleName } from './roles'
import { SignIn } from './SignIn'
import { Unlock } from './Unlock'

type Step = { name: 'people' | 'add' | 'server' } | { name: 'unlock' | 'reset'; account: Account }

/** Everything before an account is open: choosing a person, their PIN, or signing in. */
export function Entrance() {
  const { accounts, serverUrl } = useDevice()
  const [step, setStep] = useState<Step>({ name: 'people' })
  const showPeople = () => setStep({ name: 'people' })
  const back = (
    <Button
      variant="linkOnNavy"
      label={t(/* translators: a button that goes back */ 'Back')}
      onPress={showPeople}
    />
  )

  if (step.name === 'unlock') {
    return (
      <Unlock
        account={step.account}
        onForgot={() => setStep({ ...step, name: 'reset' })}
        onBack={showPeople}
      />
    )
  }
  if (step.name === 'reset') {
    return (
      <SignIn serverUrl={step.account.serverUrl} knownEmail={step.account.user.email}>
        <Text color="onNavyMuted" centered>
          {t('Signing in clears your PIN. Your unsent work and downloads are kept.')}
        </Text>
        {back}
      </SignIn>
    )
  }
  if (step.name === 'people' && accounts.length > 0) {
    const byName = [...accounts].sort((a, b) => compareText(a.user.displayName, b.user.displayName))
    return (
      <AuthFrame
        title={t('Who are you?')}
        detail={t("Each person's work stays separate on this device.")}
      >
        <Stack gap="sm">
          {byName.map((account) => (
            <PersonButton
              key={account.key}
              name={account.user.displayName}
              detail={[
                roleName(account.membership.role),
                account.schoolName ?? account.networkName,
              ].join(' · ')}
              icon="person-outline"
              onPress={() => setStep({ name: account.hasPin ? 'unlock' : 'reset', account })}
            />
          ))}
        </Stack>
        <Button
          variant="accent"
          icon="add"
          label={t('Add an account')}
          onPress={() => setStep({ name: 'add' })}
        />
      </AuthFrame>
    )
  }
  if (step.name === 'server' || !serverUrl) {
    return <ChooseServer current={serverUrl} onDone={() => setStep({ name: 'add' })} />
  }
  return (
    <SignIn serverUrl={serverUrl}>
      {accounts.length > 0 && back}
      {!serverIsFixed && (
        <Stack gap="xs">
          <Text variant="caption" color="onNavyMuted" centered>
            {serverUrl}
          </Text>
          <Button
            variant="linkOnNavy"
            label={t('Change server')}
            onPress={() => setStep({ name: 'server' })}
          />
        </Stack>
      )}
    </SignIn>
  )
}
