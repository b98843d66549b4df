import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, IconButton, useWideLayout } from '../../../components/ui'
import type { ViewParams } from '../viewParams'

export function ExportButton({ view }: { view: ViewParams }) {
  const navigation = useNavigation()
  const action = {
    icon: 'document-text-outline',
    label: t('Export PDF'),
    onPress: () => navigation.navigate('Report', view),
  } as const
  return useWideLayout() ? (
    <Button compact variant="secondary" {...action} />
  ) : (
    <IconButton {...action} />
  )
}
