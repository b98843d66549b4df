import { t } from '@hybrid-school/core'
import { useEffect, useState } from 'react'
import { shareScreen } from '../../platform/shareScreen'
import { toast } from '../ui'

/** The screen that is being shared. `toggle` is undefined on a device that cannot share one. */
export function useSharedScreen() {
  const [screen, setScreen] = useState<MediaStream>()

  useEffect(() => {
    const tracks = screen?.getTracks() ?? []
    // The browser has a button of its own that stops it.
    for (const track of tracks) track.addEventListener('ended', () => setScreen(undefined))
    return () => tracks.forEach((track) => track.stop())
  }, [screen])

  function toggle() {
    if (screen) setScreen(undefined)
    else shareScreen?.().then(setScreen, () => toast(t('Your screen is not being shared.'), 'bad'))
  }
  return { screen, toggle: shareScreen && toggle }
}
