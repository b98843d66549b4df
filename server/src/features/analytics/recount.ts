import type { NetworkScope } from '../../platform/db/scope'

/**
 * Has the roll-up count these users again, or else everyone. Call it in the write that changed
 * their school, role or standing, or that changed the time zone or a term's dates.
 */
export function recountUsers(scope: NetworkScope, userIds?: string[]) {
  const users = scope.from('users').select(['networkId', 'id'])
  return scope.acrossNetworks
    .insertInto('staleStudents')
    .columns(['networkId', 'studentId'])
    .expression(userIds ? users.where('id', 'in', userIds) : users)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}
