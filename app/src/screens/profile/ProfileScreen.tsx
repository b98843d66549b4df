import Constants from 'expo-constants'
import { useState } from 'react'
import { Platform } from 'react-native'
import { useOnline } from '../../api/connectivity'
import {
  Badge,
  FocusCard,
  Page,
  Row,
  RowList,
  SectionTitle,
  Sheet,
  Text,
  toast,
} from '../../components/ui'
import { useAppStored } from '../../offline/useAppStored'
import { lockAccount } from '../../stores/accounts'
import { useAccount } from '../../stores/session'
import { NewPin } from '../auth/NewPin'
import { ROLE_NAMES } from '../auth/roles'
import { confirmSignOut } from '../auth/signOut'

export function ProfileScreen() {
  const account = useAccount()
  const { user, membership, hasPin } = account
  const online = useOnline()
  const [pinFor, setPinFor] = useState<'switching' | 'itself'>()

  function onPinSaved() {
    setPinFor(undefined)
    if (pinFor === 'switching') void lockAccount()
    else toast('Your PIN is set.')
  }

  return (
    <Page eyebrow="Your account" title="Profile" narrow>
      <FocusCard
        eyebrow={ROLE_NAMES[membership.role]}
        title={user.displayName}
        detail={user.email}
      />
      <RowList>
        {!!account.schoolName && (
          <Row icon="school-outline" title={account.schoolName} detail="School" />
        )}
        {!!account.networkName && (
          <Row icon="business-outline" title={account.networkName} detail="Network" />
        )}
        <Row
          icon="server-outline"
          title={account.serverUrl.replace(/^https?:\/\//, '')}
          detail="Server"
          trailing={
            <Badge
              tone={online ? 'good' : 'waiting'}
              label={online ? 'Connected' : 'No connection'}
            />
          }
        />
      </RowList>

      <SectionTitle title="On this device" />
      <RowList>
        {Platform.OS === 'web' && <OfflineStartRow />}
        <Row
          icon="people-outline"
          title="Switch account"
          detail="Share this device. Switching works offline."
          onPress={() => (hasPin ? void lockAccount() : setPinFor('switching'))}
        />
        <Row
          icon="keypad-outline"
          title={hasPin ? 'Change PIN' : 'Set a PIN'}
          detail="Asked for each time the app starts"
          onPress={() => setPinFor('itself')}
        />
        <Row
          icon="log-out-outline"
          tone="bad"
          title="Sign out"
          onPress={() => void confirmSignOut(account)}
        />
      </RowList>
      <Text variant="caption" centered>
        Hybrid School {Constants.expoConfig?.version}
      </Text>

      <Sheet visible={!!pinFor} title="Choose a PIN" onClose={() => setPinFor(undefined)}>
        <Text color="muted">
          It opens your account on this device, with or without a connection.
        </Text>
        <NewPin onSaved={onPinSaved} />
      </Sheet>
    </Page>
  )
}

/** A phone always holds the app. A browser has to store it first, and may not be allowed to. */
function OfflineStartRow() {
  const stored = useAppStored()
  if (stored === false) {
    return (
      <Row
        icon="cloud-offline-outline"
        tone="waiting"
        title="Needs a connection to start"
        detail="A browser can only store the app from an https address. Keep this tab open, or use the phone app."
      />
    )
  }
  return (
    <Row
      icon="cloud-offline-outline"
      title="Starts with no connection"
      trailing={<Badge tone={stored ? 'good' : 'waiting'} label={stored ? 'Ready' : 'Preparing'} />}
    />
  )
}
