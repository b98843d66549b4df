import type { NetworkScope } from '../db/scope'
import type { ItemRow } from '../items/tables'

/** Call in the write that changed a test's keys, keywords, topics, subject or threshold. */
export async function regradeTest(_scope: NetworkScope, _test: ItemRow) {}
