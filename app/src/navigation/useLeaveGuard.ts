import { t } from '@hybrid-school/core'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { confirm } from '../components/ui'

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(
  unsaved: boolean,
  message: string,
  title = t('Leave without saving?'),
) {
  const navigation = useNavigation()
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = await confirm({
      title,
      message,
      confirmLabel: t(/* translators: a verb */ 'Leave'),
      cancelLabel: t(/* translators: a verb */ 'Stay'),
      destructive: true,
    })
    if (leave) navigation.dispatch(data.action)
  })
}
