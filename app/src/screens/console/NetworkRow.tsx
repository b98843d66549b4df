import {
  CHOSEN_LOCALES,
  joinFacts,
  Language,
  LANGUAGE_NAMES,
  NetworkSettings,
  readNumber,
  spokenLocale,
  t,
  type Network,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { networkSettingsQuery, saveNetwork } from '../../api/network'
import { Row } from '../../components/ui'
import { useApi } from '../../stores/session'
import { BoundText } from './forms'
import { FormSheet } from './RecordSheet'

/** Phones have no names for other languages than the app's own, so those keep their tag. */
function languageName(tag: string) {
  const locale = CHOSEN_LOCALES.find((each) => each === spokenLocale([tag]))
  return locale ? LANGUAGE_NAMES[locale] : tag
}

function languageHint(typed: string) {
  const language = Language.safeParse(typed).data
  if (!language) return t('Such as en or pt-BR.')
  const thousands = readNumber('1,200', language) === 1200 ? '1,200' : '1.200'
  return t(
    'Such as en or pt-BR. In an essay, {thousands} is read as 1200. Marks already given stay.',
    { thousands },
  )
}

function NetworkSheet({ network, onClose }: { network: Network; onClose: () => void }) {
  const api = useApi()
  const { name, language, timeZone } = network
  return (
    <FormSheet
      title={t('Network settings')}
      schema={NetworkSettings}
      initial={{ name, language, timeZone }}
      onSave={(edited) => saveNetwork(api, edited)}
      onClose={onClose}
    >
      {(bind) => (
        <>
          <BoundText label={t('Name')} autoCapitalize="words" {...bind('name')} />
          <BoundText
            label={t('Language')}
            autoCapitalize="none"
            hint={languageHint(bind('language').value)}
            {...bind('language')}
          />
          <BoundText
            label={t('Time zone')}
            autoCapitalize="none"
            hint={t('Such as Africa/Nairobi or America/Sao_Paulo.')}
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
        title={t('Network settings')}
        detail={
          network
            ? joinFacts(languageName(network.language), network.timeZone)
            : t('Language and time zone')
        }
        onPress={network && (() => setEditing(true))}
      />
      {editing && network && <NetworkSheet network={network} onClose={() => setEditing(false)} />}
    </>
  )
}
