import { t } from '@hybrid-school/core'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { fetchMediaInfo } from '../../api/media'
import { useUpload } from '../../components/media/useUpload'
import { isWaiting, type FieldMedia } from '../../components/richText/editing/media'
import { Banner } from '../../components/ui'
import { toPickedFile } from '../../platform/dataUrls'
import { pickFile, takePhoto } from '../../platform/pickFile'
import type { PickedFile } from '../../platform/pickFile.types'
import { useAccount, useApi } from '../../stores/session'
import type { ItemForm } from './useItemForm'
import { kindOf, refuseIfTooLarge, toMediaBytes, waitingIn, waitingMediaOf } from './waitingMedia'

interface UploadProps {
  file: PickedFile
  count: number
  onUploaded: (mediaUrl: string) => void
}

function Upload({ file, count, onUploaded }: UploadProps) {
  const { send, problem: reason, file: stillTrying } = useUpload(kindOf(file), onUploaded)
  const begin = useEffectEvent(() => send(file))
  useEffect(() => void begin(), [])
  const { name } = file
  if (!reason) {
    const message = t('Uploading {count, plural, one {{name}} other {# files}}…', { count, name })
    return <Banner tone="neutral" icon="cloud-upload-outline" message={message} />
  }
  return stillTrying ? (
    <Banner
      message={t('{name} is kept on this device. {reason}', { name, reason })}
      action={{ label: t('Retry'), onPress: () => send(file) }}
    />
  ) : (
    <Banner tone="bad" message={t('{reason} Remove {name} from the text.', { name, reason })} />
  )
}

/**
 * Uploads the pictures and sounds of every field, one at a time, whether or not the field is on
 * screen. `status` does the uploading, and says how it goes.
 */
export function useWaitingMedia({ id, form, rewrite }: ItemForm) {
  const api = useApi()
  const accountKey = useAccount().key
  const store = useMemo(() => waitingMediaOf(accountKey, id), [accountKey, id])
  const [uploaded] = useState(() => new Map<string, string>())
  const waiting = useWatch({ control: form.control, compute: waitingIn })
  const [src] = waiting
  const [next, setNext] = useState<{ src: string; file?: PickedFile }>()

  useEffect(() => {
    if (src) void store.read(src).then((kept) => setNext({ src, file: kept && toPickedFile(kept) }))
  }, [store, src])

  // A picture that was deleted is kept until now, since Undo may bring it back.
  useEffect(() => {
    const tidy = () => void store.keepOnly(waitingIn(form.getValues()))
    tidy()
    return tidy
  }, [store, form])

  const media = useMemo<FieldMedia>(
    () => ({
      async add(file) {
        refuseIfTooLarge(toPickedFile(file))
        return store.add(file)
      },
      async pick(source) {
        const file = await (source === 'camera' ? takePhoto() : pickFile(source))
        if (!file) return undefined
        refuseIfTooLarge(file)
        return store.add(await toMediaBytes(file))
      },
      async locate(given) {
        const src = uploaded.get(given) ?? given
        if (isWaiting(src)) return (await store.read(src))?.dataUrl ?? ''
        return api.url((await fetchMediaInfo(api, src)).url)
      },
      settle: (text) => [...uploaded].reduce((all, [from, to]) => all.replaceAll(from, to), text),
    }),
    [api, store, uploaded],
  )

  async function finish(src: string, mediaUrl: string) {
    uploaded.set(src, mediaUrl)
    await rewrite(media.settle)
    await store.remove(src)
  }

  const status =
    next &&
    next.src === src &&
    (next.file ? (
      <Upload
        key={src}
        file={next.file}
        count={waiting.length}
        onUploaded={(mediaUrl) => void finish(src, mediaUrl)}
      />
    ) : (
      <Banner
        tone="bad"
        message={t('A picture or sound is no longer on this device. Remove it, and add it again.')}
      />
    ))
  return { media, status }
}
