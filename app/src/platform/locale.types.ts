/** The language tags that the device's owner reads, best first. */
export type DeviceLanguages = () => readonly string[]
