import { waitFor } from '@testing-library/react-native'
import { documents } from '../platform/documents'

/**
 * Replies are written a moment after they come, and a restart before that would find none. It looks
 * in the one that a screen reads, since the same words reach the file earlier, kept beside their ETag.
 */
export const untilSaved = (accountKey: string, query: 'home' | 'inbox', text = '') =>
  waitFor(async () => {
    const { queries } = JSON.parse((await documents.read(accountKey, 'queries')) ?? '').clientState
    const saved = queries.find(
      ({ queryHash }: { queryHash: string }) => queryHash === `["${query}"]`,
    )
    expect(JSON.stringify(saved.state.data)).toContain(text)
  })
