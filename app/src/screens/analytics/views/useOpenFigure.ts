import { StackActions, useNavigation } from '@react-navigation/native'
import type { ScreenProps } from '../../../navigation/types'
import type { ViewParams } from '../viewParams'

type Figure = ScreenProps<'ViewStudents'>['route']['params']['show']

/** Gives the press handler of a headline figure, which opens the students behind it. */
export function useOpenFigure(view: ViewParams, topic?: string) {
  const navigation = useNavigation()
  return (show: Figure) => () =>
    navigation.dispatch(StackActions.push('ViewStudents', { ...view, topic, show }))
}
