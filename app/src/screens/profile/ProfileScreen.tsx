import { currentLanguageName, handleOf, t } from '@hybrid-school/core'
import Constants from 'expo-constants'
import { useState } from 'react'
import { Platform } from 'react-native'
import { useOnline } from '../../api/connectivity'
import { LanguageSheet } from '../../components/LanguageSheet'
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
import { checkPin } from '../../stores/pins'
import { useAccount } from '../../stores/session'
import { NewPin } from '../auth/NewPin'
import { PinCheck } from '../auth/PinCheck'
import { roleName } from '../auth/roles'
import { confirmSignOut } from '../auth/signOut'

export function ProfileScreen() {
  const account = useAccount()
  const { user, membership, hasPin } = account
  const online = useOnline()
  const [pinFor, setPinFor] = useState<'switching' | 'itself'>()
  const [mustProve, setMustProve] = useState(false)
  const [choosingLanguage, setChoosingLanguage] = useState(false)

  function changePin() {
    setMustProve(hasPin)
    setPinFor('itself')
  }

  function onPinSaved() {
    setPinFor(undefined)
    if (pinFor === 'switching') void lockAccount()
    else toast(t('Your PIN is set.'))
  }

  return (
    <Page eyebrow={t('Your account')} title={t('Profile')} narrow>
      <FocusCard
        eyebrow={roleName(membership.role)}
        title={user.displayName}
        detail={handleOf(user)}
      />
      <RowList>
        {!!account.schoolName && (
          <Row icon="school-outline" title={account.schoolName} detail={t('School')} />
        )}
        {!!account.networkName && (
          <Row
            icon="business-outline"
            title={account.networkName}
            detail={t(/* translators: a network of schools */ 'Network')}
          />
        )}
        <Row
          icon="server-outline"
          title={account.serverUrl.replace(/^https?:\/\//, '')}
          detail={t('Server')}
          trailing={
            <Badge
              tone={online ? 'good' : 'waiting'}
              label={online ? t('Connected') : t('No connection')}
            />
          }
        />
      </RowList>

      <SectionTitle title={t('On this device')} />
      <RowList>
        {Platform.OS === 'web' && <OfflineStartRow />}
        <Row
          icon="language-outline"
          title={t('Language')}
          detail={currentLanguageName()}
          onPress={() => setChoosingLanguage(true)}
        />
        <Row
          icon="people-outline"
          title={t('Switch account')}
          detail={t('Share this device. Switching works offline.')}
          onPress={() => (hasPin ? void lockAccount() : setPinFor('switching'))}
        />
        <Row
          icon="keypad-outline"
          title={hasPin ? t('Change PIN') : t('Set a PIN')}
          detail={t('Asked for each time the app starts')}
          onPress={changePin}
        />
        <Row
          icon="log-out-outline"
          tone="bad"
          title={t('Sign out')}
          onPress={() => void confirmSignOut(account)}
        />
      </RowList>
      <Text variant="caption" centered>
        {t('Hybrid School {version}', { version: Constants.expoConfig?.version ?? '' })}
      </Text>

      {choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
      <Sheet
        visible={!!pinFor}
        title={hasPin ? t('Change PIN') : t('Choose a PIN')}
        onClose={() => setPinFor(undefined)}
      >
        <Text color="muted">
          {t('It opens your account on this device, with or without a connection.')}
        </Text>
        {mustProve ? (
          <PinCheck
            label={t('Current PIN')}
            check={(pin) => checkPin(account.key, pin)}
            onRight={() => setMustProve(false)}
          />
        ) : (
          <NewPin onSaved={onPinSaved} />
        )}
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
        title={t('Needs a connection to start')}
        detail={t(
          'A browser can only store the app from an https address. Keep this tab open, or use the phone app.',
        )}
      />
    )
  }
  return (
    <Row
      icon="cloud-offline-outline"
      title={t('Starts with no connection')}
      trailing={
        <Badge tone={stored ? 'good' : 'waiting'} label={stored ? t('Ready') : t('Preparing')} />
      }
    />
  )
}
