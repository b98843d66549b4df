import {
  Email,
  missingHandle,
  NewGroup,
  NewSchool,
  NewUser,
  t,
  Username,
  type Group,
  type Role,
  type School,
  type User,
} from '@hybrid-school/core'
import * as z from 'zod'
import {
  Banner,
  Button,
  Chips,
  PickerField,
  TextField,
  type TextFieldProps,
} from '../../components/ui'
import { useDeletion, useSchools } from './hooks'
import { Refusal } from './parts'
import { RecordSheet, type RecordSheetEvents } from './RecordSheet'
import { roleChoices } from './words'

const chooseSchool = () => t('Choose a school.')

const GroupForm = NewGroup.extend({ schoolId: z.string().min(1, { error: chooseSchool }) })

const orBlank = <Value extends z.ZodType<string, string>>(value: Value) =>
  z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(value.nullable())

const UserForm = NewUser.extend({
  email: orBlank(Email),
  username: orBlank(Username),
  schoolId: z.string().transform((id) => id || null),
})
  .refine(({ role, schoolId }) => role === 'admin' || !!schoolId, {
    path: ['schoolId'],
    error: chooseSchool,
    when: () => true,
  })
  .refine((user) => !missingHandle(user), {
    path: ['email'],
    error: ({ input }) => t(missingHandle(input as NewUser)!),
    when: () => true,
  })
  .transform((user) => (user.role === 'student' ? user : { ...user, username: null }))

type BoundTextProps = Omit<TextFieldProps, 'onChange'> & { onChange: (text: string) => void }

export const BoundText = ({ onChange, ...field }: BoundTextProps) => (
  <TextField autoCorrect={false} {...field} onChangeText={onChange} />
)

export function SchoolSheet({
  school,
  ...events
}: RecordSheetEvents<'schools'> & { school?: School }) {
  return (
    <RecordSheet
      {...events}
      kind="schools"
      id={school?.id}
      title={school ? t('Edit school') : t('New school')}
      schema={NewSchool}
      initial={{ name: school?.name ?? '' }}
    >
      {(bind) => (
        <>
          <BoundText label={t('Name')} autoCapitalize="words" {...bind('name')} />
          {school && <DeleteSchool school={school} onDeleted={events.onClose} />}
        </>
      )}
    </RecordSheet>
  )
}

function DeleteSchool({ school, onDeleted }: { school: School; onDeleted: () => void }) {
  const { ask, error, isPending } = useDeletion('schools', school.id, onDeleted)
  const message = t('A school can be deleted once it has no people and no groups.')
  return (
    <>
      <Refusal error={error} />
      <Button
        compact
        variant="danger"
        label={t('Delete school')}
        busy={isPending}
        onPress={() => void ask(t('Delete {school}?', { school: school.name }), message)}
      />
    </>
  )
}

interface InSchool {
  /** Offered first for a new record. */
  schoolId?: string
}

export function GroupSheet({
  group,
  schoolId,
  ...events
}: RecordSheetEvents<'groups'> & InSchool & { group?: Group }) {
  const schools = useSchools()
  return (
    <RecordSheet
      {...events}
      kind="groups"
      id={group?.id}
      title={group ? t('Edit group') : t('New group')}
      schema={GroupForm}
      initial={{
        name: group?.name ?? '',
        gradeLevel: group?.gradeLevel ?? '',
        schoolId: group?.schoolId ?? schoolId ?? schools.onlyId ?? '',
      }}
    >
      {(bind) => (
        <>
          <BoundText label={t('Name')} placeholder={t('Such as 6A')} {...bind('name')} />
          <BoundText label={t('Grade level')} {...bind('gradeLevel')} />
          <PickerField
            label={t('School')}
            options={schools.choices(t('Choose…'))}
            {...bind('schoolId')}
          />
        </>
      )}
    </RecordSheet>
  )
}

/** `schoolLeft` is the name of their school, if another is chosen. */
function warningFor(user: User | undefined, role: Role, email: string, schoolLeft?: string) {
  const changesSides = user && (role === 'student') !== (user.role === 'student')
  return [
    role === 'admin' &&
      user?.role !== 'admin' &&
      t('An administrator can see and change everything in the network.'),
    changesSides && t('With this change of role they leave their groups.'),
    schoolLeft &&
      !changesSides &&
      t('They leave their groups at {school}. Enrol them at the new school after saving.', {
        school: schoolLeft,
      }),
    user?.email &&
      email.trim().toLowerCase() !== user.email &&
      (email.trim()
        ? t('They will have to sign in again with the new address.')
        : t('They will need a sign-in card.')),
  ]
    .filter(Boolean)
    .join(' ')
}

export function UserSheet({
  user,
  schoolId,
  ...events
}: RecordSheetEvents<'users'> & InSchool & { user?: User }) {
  const schools = useSchools()
  return (
    <RecordSheet
      {...events}
      kind="users"
      id={user?.id}
      title={user ? t('Edit person') : t('New person')}
      schema={UserForm}
      initial={{
        displayName: user?.displayName ?? '',
        email: user?.email ?? '',
        username: user?.username ?? '',
        role: user?.role ?? 'student',
        schoolId: (user ? user.schoolId : (schoolId ?? schools.onlyId)) ?? '',
      }}
    >
      {(bind) => {
        const role = bind('role')
        const school = bind('schoolId')
        const moves = user && school.value && school.value !== user.schoolId
        const schoolLeft = moves ? schools.nameOf(user.schoolId) : undefined
        const warning = warningFor(user, role.value, bind('email').value, schoolLeft)
        const none = role.value === 'admin' ? t('The whole network') : t('Choose…')
        return (
          <>
            <BoundText label={t('Name')} autoCapitalize="words" {...bind('displayName')} />
            <BoundText
              label={t('E-mail')}
              inputMode="email"
              autoCapitalize="none"
              {...bind('email')}
            />
            {role.value === 'student' && (
              <BoundText
                label={t('Admission number')}
                hint={t('With this, a student needs no e-mail address.')}
                autoCapitalize="none"
                {...bind('username')}
              />
            )}
            <Chips label={t('Role')} options={roleChoices()} {...role} />
            <PickerField label={t('School')} options={schools.choices(none)} {...school} />
            {!!warning && <Banner icon="alert-circle-outline" message={warning} />}
          </>
        )
      }}
    </RecordSheet>
  )
}
