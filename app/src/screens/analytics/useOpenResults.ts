import type { ItemType } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'

/** Opens the results of a class or a test. Only a test's have a term. */
export function useOpenResults() {
  const navigation = useNavigation()
  return (type: ItemType, id: string, within?: { groupId?: string; termId?: string }) =>
    type === 'class'
      ? navigation.navigate('ClassResults', { classId: id, groupId: within?.groupId })
      : navigation.navigate('TestResults', { testId: id, ...within })
}
