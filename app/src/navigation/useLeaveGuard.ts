import { t } from '@hybrid-school/core'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { confirm } from '../components/ui'
import { browser } from '../platform/browser'

/** Asks before a screen with unsaved typing is left, or its page is reloaded or closed. */
export function useLeaveGuard(
  unsaved: boolean,
  message: string,
  title = t('Leave without saving?'),
) {
  const navigation = useNavigation()
  useEffect(() => (unsaved ? browser.askBeforeUnload() : undefined), [unsaved])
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
