import { StackActions, useNavigation } from '@react-navigation/native'
import type { FilterParams, ViewParams } from '../viewParams'

/** Opens a student's results, or one topic of them, under the filters of the view that named them. */
export function useOpenStudent(view?: ViewParams) {
  const navigation = useNavigation()
  const filter: FilterParams = {
    subject: view?.subject,
    period: view?.period,
    compare: view?.compare,
    testId: view?.scope === 'test' ? view.scopeId : view?.testId,
  }
  return (scopeId: string, topic?: string) =>
    navigation.dispatch(
      StackActions.push(topic ? 'TopicResults' : 'Insight', {
        ...filter,
        scope: 'student',
        scopeId,
        topic,
      }),
    )
}
