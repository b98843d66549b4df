import { zodResolver } from '@hookform/resolvers/zod'
import {
  MAX_LIVE_MINUTES,
  MIN_LIVE_MINUTES,
  NewLiveSession,
  phrase,
  t,
  type LiveSession,
  type LiveSessionChange,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import * as z from 'zod'
import { failureMessage, OFFLINE_MESSAGE, problemWith } from '../../api/failure'
import { taughtGroupsQuery } from '../../api/items'
import {
  changeSession,
  liveSessionQuery,
  noteSession,
  publishedClassesQuery,
  scheduleSession,
} from '../../api/live'
import { DateTimeField } from '../../components/DateTimeField'
import {
  Button,
  Card,
  EmptyNote,
  OfflineBanner,
  Page,
  PickerField,
  QueryView,
  TextField,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useLeaveGuard } from '../../navigation/useLeaveGuard'
import { useApi } from '../../stores/session'
import { ClashWarning } from './ClashWarning'

const { shape } = NewLiveSession
const isInstant = (value: string | null) => shape.startAt.safeParse(value).success

/** What the fields hold, turned into the request and checked by its rules. */
const ScheduleForm = z.object({
  groupId: z.string().min(1, { error: () => t('Choose a group.') }),
  startAt: z
    .string()
    .nullable()
    .refine(isInstant, { error: () => t('Choose a day and a time.') })
    .pipe(z.string()),
  durationMin: z.string().transform(Number).pipe(shape.durationMin),
  classId: z.string().transform((id) => id || null),
  title: shape.title.unwrap(),
})

const BLANK = { groupId: '', startAt: null, durationMin: '45', classId: '', title: '' }

const toValues = ({ groupId, startAt, durationMin, classId, title }: LiveSession) => ({
  groupId,
  startAt,
  durationMin: String(durationMin),
  classId: classId ?? '',
  title,
})

const WORDS = {
  scheduling: {
    title: phrase('Schedule live class'),
    save: phrase('Schedule and notify'),
    unsaved: phrase('This live class is not scheduled yet.'),
    failed: (reason: string) => phrase('Not scheduled. {reason}', { reason }),
    titleHint: phrase('Optional. Without one, it is named after the class or the group.'),
  },
  changing: {
    title: phrase('Change live class'),
    save: phrase('Save changes'),
    unsaved: phrase('Your changes to this live class are not saved.'),
    failed: (reason: string) => phrase('Not saved. {reason}', { reason }),
    titleHint: undefined,
  },
}

/** Only what was edited is sent, so that someone else's change to the rest stands. */
const editsOf = (fields: NewLiveSession, before: LiveSession): LiveSessionChange =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== before[name as keyof NewLiveSession],
    ),
  )

function describeSaved(sent: NewLiveSession, { groupName }: LiveSession, before?: LiveSession) {
  if (sent.startAt === before?.startAt) return t('Saved.')
  return before
    ? t('Moved. The students of {group} are told.', { group: groupName })
    : t('Scheduled. The students of {group} are told.', { group: groupName })
}

export function ScheduleLiveScreen({ route }: ScreenProps<'ScheduleLive'>) {
  const sessionId = route.params?.sessionId
  const query = useQuery({ ...liveSessionQuery(useApi(), sessionId ?? ''), enabled: !!sessionId })
  if (!sessionId || query.data) return <SessionForm key={sessionId} session={query.data} />
  return (
    <Page back narrow title={t(WORDS.changing.title)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  )
}

function SessionForm({ session }: { session?: LiveSession }) {
  const api = useApi()
  const navigation = useNavigation()
  const [before] = useState(session)
  const words = before ? WORDS.changing : WORDS.scheduling
  const queries = useQueryClient()
  const groups = useQuery(taughtGroupsQuery(api))
  const classes = useQuery(publishedClassesQuery(api)).data ?? []
  const onlyGroup = groups.data?.length === 1 ? groups.data[0] : undefined
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(ScheduleForm),
    values: before ? toValues(before) : { ...BLANK, groupId: onlyGroup?.id ?? '' },
    resetOptions: { keepDirtyValues: true },
  })
  const [groupId, startAt, minutes] = useWatch({
    control,
    name: ['groupId', 'startAt', 'durationMin'],
  })
  const save = useMutation({
    mutationFn: (fields: NewLiveSession) =>
      before
        ? changeSession(api, before.id, editsOf(fields, before))
        : scheduleSession(api, fields),
    onSuccess(saved, fields) {
      noteSession(queries, saved)
      toast(describeSaved(fields, saved, before))
    },
    onError(error) {
      // Only the server's clock can say whether a time has passed.
      const message = problemWith(error, 'startAt')
      if (message) setError('startAt', { message })
      else toast(t(words.failed(failureMessage(error))), 'bad')
    },
  })

  useLeaveGuard(formState.isDirty && !save.isSuccess, t(words.unsaved))
  useEffect(() => {
    if (save.isSuccess) navigation.goBack()
  }, [save.isSuccess, navigation])

  const classOptions = classes.map(({ id, title }) => ({ value: id, label: title }))
  if (before?.classId && !classes.some(({ id }) => id === before.classId)) {
    classOptions.unshift({ value: before.classId, label: t('The class chosen before') })
  }

  const footer = !!groups.data?.length && (
    <Button
      grow
      label={t(words.save)}
      busy={save.isPending}
      onPress={handleSubmit((fields) => save.mutate(fields))}
    />
  )
  return (
    <Page back narrow title={t(words.title)} footer={footer}>
      {groups.data && <OfflineBanner message={t(OFFLINE_MESSAGE)} />}
      <QueryView query={groups}>
        {(taught) =>
          taught.length === 0 ? (
            <EmptyNote
              icon="people-outline"
              title={t('You teach no group yet')}
              detail={t('An administrator can add you to one.')}
            />
          ) : (
            <Card>
              <Controller
                control={control}
                name="groupId"
                render={({ field, fieldState }) => (
                  <PickerField
                    label={t('Group')}
                    disabled={!!before}
                    hint={before && t('For another group, schedule another live class.')}
                    options={[
                      { value: '', label: t('Choose a group') },
                      ...taught.map(({ id, label }) => ({ value: id, label })),
                    ]}
                    value={field.value}
                    onChange={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
              <Controller
                control={control}
                name="startAt"
                render={({ field, fieldState }) => (
                  <DateTimeField
                    label={t('Start time')}
                    value={field.value}
                    onChange={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
              <Controller
                control={control}
                name="durationMin"
                render={({ field, fieldState }) => (
                  <TextField
                    label={t('Duration (minutes)')}
                    hint={t('From {least} to {most}.', {
                      least: MIN_LIVE_MINUTES,
                      most: MAX_LIVE_MINUTES,
                    })}
                    inputMode="numeric"
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
              {!!startAt && !save.isSuccess && (
                <ClashWarning {...{ before, groupId, startAt }} durationMin={Number(minutes)} />
              )}
              <Controller
                control={control}
                name="classId"
                render={({ field }) => (
                  <PickerField
                    label={t('Class')}
                    hint={t('Optional. The class that you will go through. The group is given it.')}
                    options={[{ value: '', label: t('No class') }, ...classOptions]}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
              <Controller
                control={control}
                name="title"
                render={({ field, fieldState }) => (
                  <TextField
                    label={t('Title')}
                    hint={words.titleHint && t(words.titleHint)}
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
            </Card>
          )
        }
      </QueryView>
    </Page>
  )
}
