import { fold } from '@hybrid-school/core'

/** Keeps an index entry under PostgreSQL's limit of 2,704 bytes. */
const MAX_SEARCH_LENGTH = 600

/** What a search looks in, for an item or a question with these words. */
export const searchText = (words: string) =>
  fold(words.slice(0, 4 * MAX_SEARCH_LENGTH)).slice(0, MAX_SEARCH_LENGTH)
