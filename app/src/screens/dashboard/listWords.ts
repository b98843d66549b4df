import { phrase, t, type ItemType, type Role } from '@hybrid-school/core'

export const LIST_WORDS = {
  class: {
    all: phrase('All classes'),
    mine: phrase('My classes'),
    seeAll: phrase('See all classes'),
    search: phrase('Search classes'),
    noneYet: phrase('No classes yet'),
    noneHere: phrase('No classes here'),
    firstStep: phrase(
      'A class is text, videos, files and practice questions, which students can take home offline.',
    ),
    fresh: phrase('New class'),
    changed: phrase('Changes to a class'),
  },
  test: {
    all: phrase('All tests'),
    mine: phrase('My tests'),
    seeAll: phrase('See all tests'),
    search: phrase('Search tests'),
    noneYet: phrase('No tests yet'),
    noneHere: phrase('No tests here'),
    firstStep: phrase(
      'A test is marked at once, and shows you who is in difficulty on which topic.',
    ),
    fresh: phrase('New test'),
    changed: phrase('Changes to a test'),
  },
}

/** An administrator's lists hold every teacher's items. */
export const listTitle = (type: ItemType, role: Role) =>
  t(LIST_WORDS[type][role === 'admin' ? 'all' : 'mine'])
