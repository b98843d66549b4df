import { joinFacts, Language, NetworkSettings, readNumber, type Network } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { networkSettingsQuery, saveNetwork } from '../../api/network'
import { Row } from '../../components/ui'
import { useApi } from '../../stores/session'
import { BoundText } from './forms'
import { FormSheet } from './RecordSheet'

function languageHint(typed: string) {
  const language = Language.safeParse(typed).data
  if (!language) return 'Such as en or pt-BR.'
  const thousands = readNumber('1,200', language) === 1200 ? '1,200' : '1.200'
  return `Such as en or pt-BR. In an essay, ${thousands} is read as 1200. Marks already given stay.`
}

function NetworkSheet({ network, onClose }: { network: Network; onClose: () => void }) {
  const api = useApi()
  const { name, language, timeZone } = network
  return (
    <FormSheet
      title="Network settings"
      schema={NetworkSettings}
      initial={{ name, language, timeZone }}
      onSave={(edited) => saveNetwork(api, edited)}
      onClose={onClose}
    >
      {(bind) => (
        <>
          <BoundText label="Name" autoCapitalize="words" {...bind('name')} />
          <BoundText
            label="Language"
            autoCapitalize="none"
            hint={languageHint(bind('language').value)}
            {...bind('language')}
          />
          <BoundText
            label="Time zone"
            autoCapitalize="none"
            hint="Such as Africa/Nairobi or America/Sao_Paulo."
            {...bind('timeZone')}
          />
        </>
      )}
    </FormSheet>
  )
}

/** Shows the network's language and time zone, and opens their form. */
export function NetworkRow() {
  const { data: network } = useQuery(networkSettingsQuery(useApi()))
  const [editing, setEditing] = useState(false)
  return (
    <>
      <Row
        icon="globe-outline"
        title="Network settings"
        detail={network ? joinFacts(network.language, network.timeZone) : 'Language and time zone'}
        onPress={network && (() => setEditing(true))}
      />
      {editing && network && <NetworkSheet network={network} onClose={() => setEditing(false)} />}
    </>
  )
}
