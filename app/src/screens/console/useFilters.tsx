import { t, type Role } from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Inline, PickerField } from '../../components/ui'
import { useSchools } from './hooks'
import { roleChoices } from './words'

/** The pickers over a list of people or groups, and what they are set to. */
export function useFilters(firstSchoolId: string | null = null) {
  const schools = useSchools()
  const [picked, setSchoolId] = useState(firstSchoolId ?? '')
  const [role, setRole] = useState<Role | ''>('')
  // The school that was picked may have been deleted since.
  const schoolId = schools.nameOf(picked) ? picked : ''
  const pickers = (kind: 'users' | 'groups') => (
    <Inline style={styles.pickers}>
      <PickerField
        label={t('In school')}
        style={styles.picker}
        options={schools.choices(t(/* translators: no filter */ 'Any'))}
        value={schoolId}
        onChange={setSchoolId}
      />
      {kind === 'users' && (
        <PickerField
          label={t('With role')}
          style={styles.picker}
          options={[
            { value: '', label: t(/* translators: no filter */ 'Any') } as const,
            ...roleChoices(),
          ]}
          value={role}
          onChange={setRole}
        />
      )}
    </Inline>
  )
  return { schoolId: schoolId || undefined, role: role || undefined, pickers }
}

const styles = StyleSheet.create({
  pickers: { alignItems: 'flex-start' },
  picker: { flex: 1 },
})
