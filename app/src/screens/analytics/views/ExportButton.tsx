import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { SideButton, useWideLayout } from '../../../components/ui'
import type { ViewParams } from '../viewParams'

export function ExportButton({ view }: { view: ViewParams }) {
  const navigation = useNavigation()
  return (
    <SideButton
      onlyIcon={!useWideLayout()}
      icon="document-text-outline"
      label={t('Export PDF')}
      onPress={() => navigation.navigate('Report', view)}
    />
  )
}
