import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_LIVE_MINUTES, MIN_LIVE_MINUTES, NewLiveSession } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { Controller, useForm } from 'react-hook-form'
import * as z from 'zod'
import { failureMessage, OFFLINE_MESSAGE } from '../../api/failure'
import { taughtGroupsQuery } from '../../api/items'
import { noteSession, publishedClassesQuery, scheduleSession } from '../../api/live'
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

const { shape } = NewLiveSession
const isInstant = (value: string | null) => shape.startAt.safeParse(value).success

/** What the fields hold, turned into the request and checked by its rules. */
const ScheduleForm = z.object({
  groupId: z.string().min(1, 'Choose a group.'),
  startAt: z.string().nullable().refine(isInstant, 'Choose a day and a time.').pipe(z.string()),
  durationMin: z.string().transform(Number).pipe(shape.durationMin),
  classId: z.string().transform((id) => id || null),
  title: shape.title.unwrap(),
})

const BLANK = { groupId: '', startAt: null, durationMin: '45', classId: '', title: '' }

export function ScheduleLiveScreen({ navigation }: ScreenProps<'ScheduleLive'>) {
  const api = useApi()
  const queries = useQueryClient()
  const groups = useQuery(taughtGroupsQuery(api))
  const classes = useQuery(publishedClassesQuery(api)).data ?? []
  const onlyGroup = groups.data?.length === 1 ? groups.data[0] : undefined
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(ScheduleForm),
    values: { ...BLANK, groupId: onlyGroup?.id ?? '' },
    resetOptions: { keepDirtyValues: true },
  })
  const save = useMutation({
    mutationFn: (fields: NewLiveSession) => scheduleSession(api, fields),
    onSuccess(session) {
      noteSession(queries, session)
      toast(`Scheduled. The students of ${session.groupName} are told.`)
    },
    onError(error) {
      // Only the server's clock can say whether a time has passed.
      const [, message] = /^startAt: (.+)/.exec(error.message) ?? []
      if (message) setError('startAt', { message })
      else toast(`Not scheduled. ${failureMessage(error)}`, 'bad')
    },
  })

  useLeaveGuard(formState.isDirty && !save.isSuccess, 'This live class is not scheduled yet.')
  useEffect(() => {
    if (save.isSuccess) navigation.goBack()
  }, [save.isSuccess, navigation])

  const footer = !!groups.data?.length && (
    <Button
      grow
      label="Schedule and notify"
      busy={save.isPending}
      onPress={handleSubmit((fields) => save.mutate(fields))}
    />
  )
  return (
    <Page back narrow title="Schedule live class" footer={footer}>
      {groups.data && <OfflineBanner message={OFFLINE_MESSAGE} />}
      <QueryView query={groups}>
        {(taught) =>
          taught.length === 0 ? (
            <EmptyNote
              icon="people-outline"
              title="You teach no group yet"
              detail="An administrator can add you to one."
            />
          ) : (
            <Card>
              <Controller
                control={control}
                name="groupId"
                render={({ field, fieldState }) => (
                  <PickerField
                    label="Group"
                    options={[
                      { value: '', label: 'Choose a group' },
                      ...taught.map(({ id, name }) => ({ value: id, label: name })),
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
                    label="Start time"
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
                    label="Duration (minutes)"
                    hint={`From ${MIN_LIVE_MINUTES} to ${MAX_LIVE_MINUTES}.`}
                    inputMode="numeric"
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
              <Controller
                control={control}
                name="classId"
                render={({ field }) => (
                  <PickerField
                    label="Class"
                    hint="Optional. The class that you will go through."
                    options={[
                      { value: '', label: 'None' },
                      ...classes.map(({ id, title }) => ({ value: id, label: title })),
                    ]}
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
                    label="Title"
                    hint="Optional. Without one, it is named after the class or the group."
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
