import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { taughtGroupsQuery } from '../../../api/items'
import { PickerField } from '../../../components/ui'
import { useApi } from '../../../stores/session'

interface GroupFilterProps {
  groupId?: string
  onChange: (change: { groupId?: string }) => void
}

export function GroupFilter({ groupId = '', onChange }: GroupFilterProps) {
  const groups = useQuery(taughtGroupsQuery(useApi())).data ?? []
  if (groups.length < 2 && !groupId) return null
  const options = groups.map(({ id, label }) => ({ value: id, label }))
  if (groupId && !groups.some(({ id }) => id === groupId))
    options.push({ value: groupId, label: t('One group') })
  return (
    <PickerField
      hideLabel
      label={t('Group')}
      options={[{ value: '', label: t('Everyone who was given it') }, ...options]}
      value={groupId}
      onChange={(value) => onChange({ groupId: value || undefined })}
    />
  )
}
