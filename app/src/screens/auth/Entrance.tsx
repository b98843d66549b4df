import { compareText, t } from '@hybrid-school/core'
import { useState } from 'react'
import { useStore } from 'zustand'
import { Button, Stack, Text } from '../../components/ui'
import { deviceEngine } from '../../offline/engine/deviceEngine'
import { serverIsFixed } from '../../platform/defaultServer'
import { useDevice, type Account } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { ChooseServer } from './ChooseServer'
import { PersonButton } from './PersonButton'
import { roleName } from './roles'
import { SignIn } from './SignIn'
import { confirmRemoval } from './signOut'
import { Unlock } from './Unlock'

type Step = { name: 'people' | 'add' | 'server' } | { name: 'unlock' | 'reset'; account: Account }

/** Anyone who holds the device reads this, so it says nothing of what the work is. */
function noteOn({ needsSignIn }: Account, unsent: number) {
  if (needsSignIn)
    return unsent > 0 ? t('Must sign in again to send work') : t('Must sign in again')
  return unsent > 0 ? t('Work waiting to send') : undefined
}

/** Everything before an account is open: choosing a person, their PIN, or signing in. */
export function Entrance() {
  const { accounts, serverUrl } = useDevice()
  const unsent = useStore(deviceEngine.status, (status) => status.unsent)
  const [step, setStep] = useState<Step>({ name: 'people' })
  const showPeople = () => setStep({ name: 'people' })
  const back = (
    <Button
      variant="linkOnNavy"
      label={t(/* translators: a button that goes back */ 'Back')}
      onPress={showPeople}
    />
  )

  // It may have been removed, or closed by its school, while its PIN was being asked for.
  const chosen = 'account' in step && accounts.find(({ key }) => key === step.account.key)
  if (chosen) {
    const others = (
      <>
        <Button
          variant="linkOnNavy"
          label={t('Remove from this device')}
          onPress={() => void confirmRemoval(chosen)}
        />
        {back}
      </>
    )
    return step.name === 'unlock' ? (
      <Unlock account={chosen} onForgot={() => setStep({ name: 'reset', account: chosen })}>
        {others}
      </Unlock>
    ) : (
      <SignIn serverUrl={chosen.serverUrl} knownEmail={chosen.user.email}>
        <Text color="onNavyMuted" centered>
          {t('Signing in clears your PIN. Your unsent work and downloads are kept.')}
        </Text>
        {others}
      </SignIn>
    )
  }
  if (step.name !== 'add' && step.name !== 'server' && accounts.length > 0) {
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
              note={noteOn(account, unsent[account.key] ?? 0)}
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
