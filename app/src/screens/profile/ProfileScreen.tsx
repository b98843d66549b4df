import { FocusCard, Page } from '../../components/ui'
import { useAccount } from '../../stores/session'

export function ProfileScreen() {
  const { user, schoolName } = useAccount()
  return (
    <Page title="Profile" narrow>
      <FocusCard eyebrow={schoolName ?? undefined} title={user.displayName} detail={user.email} />
    </Page>
  )
}
