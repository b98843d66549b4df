/** Hears the keys that are pressed outside any field or sheet. `take` says whether it used one. */
export type ListenToKeys = (take: (key: string) => boolean) => () => void
