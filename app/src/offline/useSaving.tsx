import { phrase, t } from '@hybrid-school/core'
import { useCallback, useState } from 'react'
import { Banner } from '../components/ui'

export const STORE_FAILED = phrase(
  'Not saved: this phone may be out of space. Free some, then try again.',
)

type Save = () => Promise<void>

/**
 * Runs a screen's writes, and gives the banner that shows while any of them could not be stored.
 * A write replaces a failed one of the same `name`.
 */
export function useSaving() {
  const [failed, setFailed] = useState<Record<string, Save>>({})

  const save = useCallback((name: string, write: Save) => {
    write().then(
      () =>
        setFailed((all) => {
          const { [name]: mended, ...others } = all
          return mended ? others : all
        }),
      () => setFailed((all) => ({ ...all, [name]: write })),
    )
  }, [])

  const unsaved = Object.entries(failed)
  const retry = () => unsaved.forEach(([name, write]) => save(name, write))
  const failure =
    unsaved.length > 0 ? (
      <Banner tone="bad" message={t(STORE_FAILED)} action={{ label: t('Retry'), onPress: retry }} />
    ) : null
  return { save, failure }
}
