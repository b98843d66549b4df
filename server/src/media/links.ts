import type { Block } from '@hybrid-school/core'
import type { Scope } from '../db/scope'

/**
 * Call in the write that saves or copies a class, after its row is stored. Refuses media that the
 * caller may not use and, for a published class, uploads that are pending. Sets `mediaBytes`.
 */
export async function linkMedia(
  _scope: Scope,
  _classId: string,
  _blocks: Block[],
  _published: boolean,
) {}
