/** Asks which screen to share. Call it in a tap. Undefined on a device that cannot share one. */
export type ShareScreen = (() => Promise<MediaStream>) | undefined
