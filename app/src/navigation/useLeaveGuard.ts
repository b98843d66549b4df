import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { confirm } from '../components/ui'

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(unsaved: boolean, message: string) {
  const navigation = useNavigation()
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = await confirm({
      title: 'Leave without saving?',
      message,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    })
    if (leave) navigation.dispatch(data.action)
  })
}
