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
    `No Hybrid School server answered at ${serverUrl}. Check the address and your connection.`

  return (
    <AuthFrame
      title="Find your school"
      detail="Your school gives you this address. You enter it once."
    >
      <TextField
        onNavy
        label="Server address"
        placeholder="learn.myschool.org"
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
            ? "Not encrypted. Use it only on your school's own Wi-Fi."
            : undefined
        }
        error={malformed ? 'Enter an address such as learn.myschool.org.' : unanswered}
      />
      <SubmitButton label="Connect" request={connect} onPress={submit} />
      {!!current && <Button variant="linkOnNavy" label="Cancel" onPress={onDone} />}
    </AuthFrame>
  )
}
