import { joinFacts, phrase, t, type ItemStatus, type ItemType } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { FormProvider, type FieldErrors } from 'react-hook-form'
import { StyleSheet, View, type ScrollView } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useAnimatedRef } from 'react-native-reanimated'
import { isRefusal } from '../../api/failure'
import { preloadRichTextField } from '../../components/richText'
import { FieldMediaContext } from '../../components/richText/editing/media'
import {
  Banner,
  Button,
  Columns,
  confirm,
  IconButton,
  Inline,
  OfflineBanner,
  Page,
  Sheet,
  toast,
  useWideLayout,
} from '../../components/ui'
import { useLeaveGuard } from '../../navigation/useLeaveGuard'
import { ItemPreview } from '../library/ItemPreview'
import { STATUS_LOOKS } from '../library/itemLabels'
import { ConflictSheet } from './ConflictSheet'
import { DetailsCard } from './DetailsCard'
import { toPreview, type ItemValues } from './formModel'
import { ItemMenu } from './ItemMenu'
import type { KeptEdits } from './keptEdits'
import { PartList } from './PartList'
import { PublishingCard } from './PublishingCard'
import { publishingProblem } from './publishingProblem'
import { saveFailure } from './saveFailure'
import { useItemForm } from './useItemForm'
import { useItemSave, type SaveRequest } from './useItemSave'
import { usePartStates } from './usePartStates'
import { useWaitingMedia } from './useWaitingMedia'
import { waitingIn } from './waitingMedia'

export const EDITOR_NAMES = { class: phrase('Class editor'), test: phrase('Test editor') }

interface ItemEditorProps {
  type: ItemType
  /** Undefined until it is first saved. */
  itemId: string | undefined
  kept: KeptEdits | undefined
  onSaved: (id: string) => void
}

export function ItemEditor({ type, itemId, kept, onSaved }: ItemEditorProps) {
  const navigation = useNavigation()
  const wide = useWideLayout()
  const itemForm = useItemForm(type, itemId, kept)
  const { item, form, unsaved, show } = itemForm
  const { saving, fetchLatest, editQuestion } = useItemSave(type, itemForm, onSaved)
  const waitingMedia = useWaitingMedia(itemForm)
  useEffect(preloadRichTextField, [])
  const scrollRef = useAnimatedRef<ScrollView>()
  const top = useRef<View>(null)
  const partStates = usePartStates((part) =>
    top.current?.measureInWindow((_x, topY) =>
      part.measureInWindow((_x, y) => scrollRef.current?.scrollTo({ y: y - topY })),
    ),
  )
  const [sheet, setSheet] = useState<'preview' | 'menu'>()
  const status = item?.status ?? 'draft'
  const conflict = isRefusal(saving.error, 'edited_elsewhere') ? saving.variables : undefined

  useLeaveGuard(
    partStates.uploading.length > 0 || (unsaved && itemForm.keepingFailed),
    itemForm.keepingFailed
      ? t('Your changes will be lost.')
      : t('An upload has not finished, and will stop.'),
  )
  useEffect(() => {
    if (!unsaved || itemForm.keepingFailed) return
    return navigation.addListener('beforeRemove', () =>
      toast(t('Your changes are kept on this device until you save them.')),
    )
  }, [navigation, unsaved, itemForm.keepingFailed])

  function pointOut({ parts, ...others }: FieldErrors<ItemValues>) {
    toast(t('Not saved. Check the fields marked in red.'), 'bad')
    const invalidPart = form.getValues('parts').find((_, index) => parts?.[index])
    if (invalidPart && Object.keys(others).length === 0) partStates.reveal(invalidPart.id)
  }

  function send(request: SaveRequest) {
    saving.mutate(request, {
      onError(error) {
        const { field, message, partId } = saveFailure(type, error, request.checked.parts)
        if (field) form.setError(field, { message })
        if (partId) partStates.reveal(partId)
      },
    })
  }

  function save(wanted?: ItemStatus, overwrite = false) {
    setSheet(undefined)
    if (waitingIn(form.getValues()).length > 0) {
      const holder = form.getValues('parts').find((part) => waitingIn(part).length > 0)
      if (holder) partStates.reveal(holder.id)
      return toast(t('Not saved yet: a picture or sound has not finished uploading.'), 'bad')
    }
    itemForm.checkFor(
      wanted ?? status,
      (checked) => {
        const problem = publishingProblem(
          type,
          form.getValues(),
          { status, wanted, uploading: partStates.uploading },
          Date.now(),
        )
        if (problem) {
          if (problem.partId) partStates.reveal(problem.partId)
          if (problem.field) form.setError(problem.field, { message: problem.message })
          return toast(problem.message, 'bad')
        }
        send({ checked, status: wanted, overwrite })
      },
      pointOut,
    )
  }

  async function discard() {
    const question = {
      title: t('Discard your changes?'),
      confirmLabel: t('Discard changes'),
      destructive: true,
    }
    if (await confirm(question)) show(item)
  }

  const busyWith = (wanted?: ItemStatus) => ({
    busy: saving.isPending && saving.variables.status === wanted,
    disabled: saving.isPending && saving.variables.status !== wanted,
  })

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Page
        back
        eyebrow={joinFacts(t(STATUS_LOOKS[status].label), unsaved && t('Not saved'))}
        title={t(EDITOR_NAMES[type])}
        scrollRef={scrollRef}
        action={
          <Inline gap="xs">
            <IconButton
              icon="eye-outline"
              label={t('Preview')}
              onPress={() => setSheet('preview')}
            />
            {item && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('More actions')}
                onPress={() => setSheet('menu')}
              />
            )}
          </Inline>
        }
        footer={
          <>
            {waitingMedia.status && <View style={styles.line}>{waitingMedia.status}</View>}
            {saving.error && !conflict && (
              <View style={styles.line}>
                <Banner
                  tone="bad"
                  message={t('Not saved. {reason}', {
                    reason: saveFailure(type, saving.error, saving.variables.checked.parts)
                      .sentence,
                  })}
                />
              </View>
            )}
            {status === 'draft' ? (
              <>
                <Button
                  grow
                  variant="secondary"
                  label={t('Save draft')}
                  onPress={save}
                  {...busyWith()}
                />
                <Button
                  grow
                  label={t('Publish')}
                  onPress={() => save('published')}
                  {...busyWith('published')}
                />
              </>
            ) : (
              <Button grow label={t('Save changes')} onPress={save} busy={saving.isPending} />
            )}
          </>
        }
      >
        <View ref={top} collapsable={false} style={styles.marker} />
        <OfflineBanner
          message={t(
            'You are offline. Your typing is kept on this device; save it when you are back online.',
          )}
        />
        {itemForm.deleted && (
          <Banner
            message={
              type === 'test'
                ? t(
                    'This test was deleted elsewhere. Its text is still here: save it as a new draft to keep it.',
                  )
                : t(
                    'This class was deleted elsewhere. Its text is still here: save it as a new draft to keep it.',
                  )
            }
          />
        )}
        {itemForm.restored && (
          <Banner
            message={t('These changes were kept from last time, and are not saved yet.')}
            action={{ label: t('Discard'), onPress: () => void discard() }}
          />
        )}
        {itemForm.keepingFailed && (
          <Banner
            tone="bad"
            message={t('This device cannot keep your typing. Save before you leave.')}
          />
        )}
        <FormProvider {...form}>
          <FieldMediaContext value={waitingMedia.media}>
            <Columns>
              <>
                <DetailsCard type={type} />
                {wide && <PublishingCard type={type} isDraft={status === 'draft'} />}
              </>
              <>
                <PartList
                  type={type}
                  locked={type === 'test' && status !== 'draft'}
                  states={partStates}
                  scrollRef={scrollRef}
                />
                {!wide && <PublishingCard type={type} isDraft={status === 'draft'} />}
              </>
            </Columns>
          </FieldMediaContext>
        </FormProvider>
      </Page>

      {sheet === 'preview' && (
        <Sheet title={form.getValues('title') || t('Preview')} onClose={() => setSheet(undefined)}>
          <ItemPreview item={toPreview(type, form.getValues())} />
        </Sheet>
      )}
      {sheet === 'menu' && item && (
        <ItemMenu
          type={type}
          item={item}
          unsaved={unsaved}
          onStatus={save}
          onRemoved={() => show(item)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {editQuestion}
      {conflict && (
        <ConflictSheet
          type={type}
          onClose={saving.reset}
          onKeepMine={() => {
            // From the form as it is now, since typing went on during the save that was refused.
            saving.reset()
            save(conflict.status, true)
          }}
          onUseTheirs={async () => {
            const latest = await fetchLatest()
            show(latest)
            onSaved(latest.id)
          }}
        />
      )}
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { width: '100%' },
  marker: { position: 'absolute', top: 0 },
})
