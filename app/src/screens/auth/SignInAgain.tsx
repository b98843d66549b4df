import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Banner, Button } from '../../components/ui'
import { useAccount } from '../../stores/session'
import { SignIn } from './SignIn'

/** Shown on every tab while the token is refused. Nothing on the device is blocked meanwhile. */
export function SignInNotice() {
  const { needsSignIn, membership } = useAccount()
  const navigation = useNavigation()
  if (!needsSignIn) return null
  return (
    <Banner
      icon="key-outline"
      message={
        membership.role === 'student'
          ? t('Sign in again to send your work. You can keep studying.')
          : t('Your sign-in has ended.')
      }
      action={{ label: t('Sign in'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  )
}

export function SignInAgain() {
  const { serverUrl, user } = useAccount()
  const navigation = useNavigation()
  const leave = () => navigation.goBack()
  return (
    <SignIn serverUrl={serverUrl} knownEmail={user.email} onDone={leave}>
      <Button variant="linkOnNavy" label={t('Not now')} onPress={leave} />
    </SignIn>
  )
}
