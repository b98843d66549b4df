import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, type ButtonProps } from '../../../components/ui'
import type { QuestionParams } from '../viewParams'

export function ShowButton({ params, ...look }: { params: QuestionParams } & Partial<ButtonProps>) {
  const navigation = useNavigation()
  return (
    <Button
      icon="tv-outline"
      label={t('Show to the class')}
      onPress={() => navigation.navigate('ShowQuestion', params)}
      {...look}
    />
  )
}
