import { t } from '@hybrid-school/core'
import { useEffect, useState, type FunctionComponent } from 'react'
import { useOnline } from '../api/connectivity'
import { CrashGuard } from '../components/CrashGuard'
import { OfflineNote, Page, Skeleton } from '../components/ui'
import type { Loader } from './types'

/** A screen whose crash leaves the rest of the app in use. */
export function guarded(Screen: FunctionComponent) {
  return function Guarded() {
    return (
      <CrashGuard>
        <Screen />
      </CrashGuard>
    )
  }
}

const loaded = new Map<Loader<never>, FunctionComponent>()

/** Fetches a screen's code. From then on it opens with no page of "Loading" before it. */
export async function loadScreen(load: Loader<never>) {
  const Screen = (await load()) as FunctionComponent
  loaded.set(load, Screen)
  return Screen
}

/**
 * A screen whose code is fetched when it is first shown. Unlike `React.lazy`, it tries again after
 * a failed fetch, and does not hold a loaded screen back behind Suspense's 300 ms throttle.
 */
export function onDemand(load: Loader<never>, { unseen = false } = {}) {
  return function OnDemand(props: object) {
    const [Screen, setScreen] = useState(() => loaded.get(load))
    const [failed, setFailed] = useState(false)
    const [tries, setTries] = useState(0)
    const online = useOnline()

    useEffect(() => {
      if (Screen) return
      loadScreen(load).then(
        (component) => setScreen(() => component),
        (error: unknown) => {
          console.warn(error)
          setFailed(true)
        },
      )
    }, [Screen, online, tries])

    if (unseen) return Screen ? <Screen /> : null
    if (Screen) {
      return (
        <CrashGuard>
          <Screen {...props} />
        </CrashGuard>
      )
    }
    return (
      <Page title={failed ? t('Not loaded') : t('Loading')} back={failed}>
        {failed ? <OfflineNote onRetry={() => setTries(tries + 1)} /> : <Skeleton />}
      </Page>
    )
  }
}
