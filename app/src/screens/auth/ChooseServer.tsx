import { t } from '@hybrid-school/core'
import { useState } from 'react'
import { fetchHealth } from '../../api/auth'
import { createApiClient } from '../../api/client'
import { Button, TextField } from '../../components/ui'
import { chooseServer } from '../../stores/accounts'
import { AuthFrame } from './AuthFrame'
import { serverUrlFrom } from './serverAddress'
import { SubmitButton } from './SubmitButton'
import { usePatientRequest } from './usePatientRequest'

export function ChooseServer({ current, onDone }: { current: string | null; onDone: () => void }) {
  const [typed, setTyped] = useState(current ?? '')
  const [malformed, setMalformed] = useState(false)
  const serverUrl = serverUrlFrom(typed)
  const connect = usePatientRequest(async (url: string) => {
    await fetchHealth(createApiClient(url))
    await chooseServer(url)
    onDone()
  })
  const submit = () => (serverUrl ? connect.send(serverUrl) : setMalformed(true))
  const unanswered =
    connect.error &&
    t('No Hybrid School server answered at {address}. Check the address and your connection.', {
      address: serverUrl ?? typed,
    })

  return (
    <AuthFrame
      title={t('Find your school')}
      detail={t('Your school gives you this address. You enter it once.')}
    >
      <TextField
        onNavy
        label={t('Server address')}
        placeholder={t(/* translators: an example of an address */ 'learn.myschool.org')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text)
          setMalformed(false)
          connect.clearError()
        }}
        onSubmitEditing={submit}
        hint={
          serverUrl?.startsWith('http:')
            ? t("Not encrypted. Use it only on your school's own Wi-Fi.")
            : undefined
        }
        error={malformed ? t('Enter an address such as learn.myschool.org.') : unanswered}
      />
      <SubmitButton
        label={t(/* translators: a verb */ 'Connect')}
        request={connect}
        onPress={submit}
      />
      {!!current && <Button variant="linkOnNavy" label={t('Cancel')} onPress={onDone} />}
    </AuthFrame>
  )
}
