import { t } from '@hybrid-school/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type * as z from 'zod'
import { saveRecord, type RosterKind, type RosterRecords } from '../../api/roster'
import { Banner, Button, confirm, Sheet, Stack, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useRosterChange } from './hooks'
import { Refusal } from './parts'

/** A field's value, its error and its setter, as the kit's controls take them. */
type Bind<Values> = <Name extends keyof Values>(
  name: Name,
) => { value: Values[Name]; error?: string; onChange: (value: Values[Name]) => void }

export interface RecordSheetEvents<Kind extends RosterKind> {
  onClose: () => void
  onSaved?: (record: RosterRecords[Kind]) => void
}

interface FormProps<Values> {
  title: string
  initial: Values
  schema: z.ZodType<Record<string, unknown>>
  children: (bind: Bind<Values>) => ReactNode
}

interface RecordSheetProps<Kind extends RosterKind, Values>
  extends RecordSheetEvents<Kind>, FormProps<Values> {
  kind: Kind
  /** None for a new record. */
  id?: string
}

/** The form for a school, a group or a person. */
export function RecordSheet<Kind extends RosterKind, Values extends Record<string, string>>({
  kind,
  id,
  ...form
}: RecordSheetProps<Kind, Values>) {
  const api = useApi()
  return <FormSheet {...form} isNew={!id} onSave={(fields) => saveRecord(api, kind, id, fields)} />
}

interface FormSheetProps<Saved, Values> extends FormProps<Values> {
  isNew?: boolean
  onSave: (fields: object) => Promise<Saved>
  onSaved?: (saved: Saved) => void
  onClose: () => void
}

/** Any of the Console's forms. It keeps the typing through a failed save. */
export function FormSheet<Saved, Values extends Record<string, string>>({
  isNew,
  schema,
  onClose,
  ...props
}: FormSheetProps<Saved, Values>) {
  const [initial] = useState(props.initial)
  const [values, setValues] = useState(initial)
  const [tried, setTried] = useState(false)
  const parsed = schema.safeParse(values)
  const edited = Object.keys(values).filter((name) => values[name] !== initial[name])
  const saving = useRosterChange(props.onSave, (record) => {
    onClose()
    if (props.onSaved) props.onSaved(record)
    else toast(t('Saved.'))
  })

  function save() {
    setTried(true)
    const { data } = parsed
    // Only what was edited is sent, so that another administrator's change to the rest stands.
    if (data)
      saving.mutate(isNew ? data : Object.fromEntries(edited.map((name) => [name, data[name]])))
  }

  async function close() {
    const question = {
      title: t('Close without saving?'),
      confirmLabel: t('Discard'),
      cancelLabel: t(/* translators: a verb: keep the form open */ 'Stay'),
    }
    if (edited.length === 0 || (await confirm({ ...question, destructive: true }))) onClose()
  }

  const problems = tried ? parsed.error?.issues : undefined
  return (
    <Sheet
      title={props.title}
      onClose={() => void close()}
      footer={
        // Beside the button, since on a small phone the rest may be scrolled out of sight.
        <Stack style={styles.footer}>
          {problems ? (
            <Banner tone="bad" message={t('Check the marked fields.')} />
          ) : (
            <Refusal error={saving.error} />
          )}
          <Button label={t('Save')} busy={saving.isPending} onPress={save} />
        </Stack>
      }
    >
      {props.children((name) => ({
        value: values[name],
        error: problems?.find(({ path }) => path[0] === name)?.message,
        onChange: (value) => setValues((before) => ({ ...before, [name]: value })),
      }))}
    </Sheet>
  )
}

const styles = StyleSheet.create({ footer: { flex: 1 } })
