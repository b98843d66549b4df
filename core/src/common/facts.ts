/** One line of short facts, such as "Maths · Due today". Those that are missing are left out. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ')
