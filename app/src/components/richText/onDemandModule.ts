import { useEffect, useState } from 'react'
import { useOnline } from '../../api/connectivity'

/** Heavy code that is fetched when first needed, and fetched again if that fails. */
export function onDemandModule<Module>(load: () => Promise<Module>) {
  let loaded: Module | undefined
  const fetchModule = async () => (loaded ??= await load())

  function useModule() {
    const [module, setModule] = useState(loaded)
    const [failed, setFailed] = useState(false)
    const online = useOnline()
    useEffect(() => {
      if (!module && !failed) fetchModule().then(setModule, () => setFailed(true))
    }, [module, failed])
    useEffect(() => setFailed(false), [online])
    return { module, failed, retry: () => setFailed(false) }
  }

  return { useModule, preload: () => void fetchModule().catch(() => undefined) }
}
