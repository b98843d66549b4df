import { useNavigation } from '@react-navigation/native'
import { IconButton } from '../../../components/ui'
import type { ViewParams } from '../viewParams'

export function ExportButton({ view }: { view: ViewParams }) {
  const navigation = useNavigation()
  return (
    <IconButton
      icon="document-text-outline"
      label="Export PDF"
      onPress={() => navigation.navigate('Report', view)}
    />
  )
}
