import type { AnalyticsParams } from '@hybrid-school/core'
import { useAccount } from '../../stores/session'

/** All that the viewer may open: an administrator's network, or a teacher's school. */
export function useWidestView(): AnalyticsParams {
  const { role, schoolId, networkId } = useAccount().membership
  return role === 'admin' || !schoolId
    ? { scope: 'network', scopeId: networkId }
    : { scope: 'school', scopeId: schoolId }
}
