/** What the app must itself multiply text sizes by. A phone applies the user's setting for it. */
export const TEXT_SCALE: number = 1
