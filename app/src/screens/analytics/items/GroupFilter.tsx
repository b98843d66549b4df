import { joinFacts } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { scopeChoicesQuery } from '../../../api/analytics'
import { PickerField } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { useSchoolNames } from '../scope/ScopeChooser'

interface GroupFilterProps {
  groupId?: string
  onChange: (change: { groupId?: string }) => void
}

export function GroupFilter({ groupId = '', onChange }: GroupFilterProps) {
  const groups = useQuery(scopeChoicesQuery(useApi(), 'group')).data?.items ?? []
  const schoolOf = useSchoolNames()
  if (groups.length < 2 && !groupId) return null
  const options = groups.map((group) => ({
    value: group.id,
    label: joinFacts(group.name, schoolOf(group)),
  }))
  if (groupId && !groups.some(({ id }) => id === groupId))
    options.push({ value: groupId, label: 'One group' })
  return (
    <PickerField
      hideLabel
      label="Group"
      options={[{ value: '', label: 'Everyone who was given it' }, ...options]}
      value={groupId}
      onChange={(value) => onChange({ groupId: value || undefined })}
    />
  )
}
