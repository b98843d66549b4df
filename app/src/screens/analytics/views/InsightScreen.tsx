import type { ScreenProps } from '../../../navigation/types'
import { ViewPage } from './ViewPage'

/** A school, group or student, opened from a figure that it is part of. */
export function InsightScreen({ route, navigation }: ScreenProps<'Insight'>) {
  return <ViewPage view={route.params} onFilter={(change) => navigation.setParams(change)} />
}
