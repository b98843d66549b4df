import { mediaIn, richTextsOf, type Test } from '@hybrid-school/core'
import { useQueries } from '@tanstack/react-query'
import { useMemo } from 'react'
import { pictureQuery } from '../../api/media'
import { useApi } from '../../stores/session'

/** Fetches all of a test's pictures as it starts, since the connection may be gone by their page. */
export function usePicturesAhead(test: Test | undefined) {
  const api = useApi()
  const queries = useMemo(() => {
    const media = richTextsOf(test ?? {}).flatMap(({ html }) => mediaIn(html))
    const pictures = new Set(media.flatMap((it) => (it.kind === 'picture' ? it.mediaUrl : [])))
    return [...pictures].map((mediaUrl) => ({
      ...pictureQuery(api, mediaUrl),
      notifyOnChangeProps: [],
    }))
  }, [api, test])
  useQueries({ queries })
}
