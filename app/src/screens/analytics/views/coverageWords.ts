import { phrase, type Coverage, type Phrase } from '@hybrid-school/core'

export const COVERAGE_NAMES: Record<Coverage, Phrase> = {
  student: phrase('Student'),
  group: phrase('Group'),
  school: phrase('School'),
  network: phrase('Network'),
  test: phrase('Test'),
}

/** The words for choosing whose results to see. */
export const CHOICE_WORDS = {
  student: {
    choose: phrase('Choose a student'),
    change: (name: string) => phrase('{name}: change student', { name }),
    none: phrase('No students yet'),
    search: phrase('Search students'),
    noMatch: phrase('No student matches that.'),
    more: phrase('Show more students'),
  },
  group: {
    choose: phrase('Choose a group'),
    change: (name: string) => phrase('{name}: change group', { name }),
    none: phrase('No groups yet'),
    search: phrase('Search groups'),
    noMatch: phrase('No group matches that.'),
    more: phrase('Show more groups'),
  },
  school: {
    choose: phrase('Choose a school'),
    change: (name: string) => phrase('{name}: change school', { name }),
    none: phrase('No schools yet'),
    search: phrase('Search schools'),
    noMatch: phrase('No school matches that.'),
    more: phrase('Show more schools'),
  },
}
