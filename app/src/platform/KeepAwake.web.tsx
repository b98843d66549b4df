/** A browser goes on with its transfers behind a dark screen. */
export const KeepAwake = () => null
