import {
  NewGroup,
  NewSchool,
  NewUser,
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
import { ROLE_CHOICES } from './words'

const CHOOSE_SCHOOL = 'Choose a school.'

const GroupForm = NewGroup.extend({ schoolId: z.string().min(1, CHOOSE_SCHOOL) })

const UserForm = NewUser.extend({ schoolId: z.string().transform((id) => id || null) }).refine(
  ({ role, schoolId }) => role === 'admin' || !!schoolId,
  { path: ['schoolId'], error: CHOOSE_SCHOOL, when: () => true },
)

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
      title={school ? 'Edit school' : 'New school'}
      schema={NewSchool}
      initial={{ name: school?.name ?? '' }}
    >
      {(bind) => (
        <>
          <BoundText label="Name" autoCapitalize="words" {...bind('name')} />
          {school && <DeleteSchool school={school} onDeleted={events.onClose} />}
        </>
      )}
    </RecordSheet>
  )
}

function DeleteSchool({ school, onDeleted }: { school: School; onDeleted: () => void }) {
  const { ask, error, isPending } = useDeletion('schools', school.id, onDeleted)
  const message = 'A school can be deleted once it has no people and no groups.'
  return (
    <>
      <Refusal error={error} />
      <Button
        compact
        variant="danger"
        label="Delete school"
        busy={isPending}
        onPress={() => void ask(`Delete ${school.name}?`, message)}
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
      title={group ? 'Edit group' : 'New group'}
      schema={GroupForm}
      initial={{
        name: group?.name ?? '',
        gradeLevel: group?.gradeLevel ?? '',
        schoolId: group?.schoolId ?? schoolId ?? schools.onlyId ?? '',
      }}
    >
      {(bind) => (
        <>
          <BoundText label="Name" placeholder="Such as 6A" {...bind('name')} />
          <BoundText label="Grade level" {...bind('gradeLevel')} />
          <PickerField label="School" options={schools.choices('Choose…')} {...bind('schoolId')} />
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
      'An administrator can see and change everything in the network.',
    changesSides && 'With this change of role they leave their groups.',
    schoolLeft &&
      !changesSides &&
      `They leave their groups at ${schoolLeft}. Enrol them at the new school after saving.`,
    user &&
      email.trim().toLowerCase() !== user.email &&
      'They will have to sign in again with the new address.',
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
      title={user ? 'Edit person' : 'New person'}
      schema={UserForm}
      initial={{
        displayName: user?.displayName ?? '',
        email: user?.email ?? '',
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
        const none = role.value === 'admin' ? 'The whole network' : 'Choose…'
        return (
          <>
            <BoundText label="Name" autoCapitalize="words" {...bind('displayName')} />
            <BoundText label="E-mail" inputMode="email" autoCapitalize="none" {...bind('email')} />
            <Chips label="Role" options={ROLE_CHOICES} {...role} />
            <PickerField label="School" options={schools.choices(none)} {...school} />
            {!!warning && <Banner icon="alert-circle-outline" message={warning} />}
          </>
        )
      }}
    </RecordSheet>
  )
}
