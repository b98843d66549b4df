export interface QrCameraProps {
  /** Called with the text of each QR code that is seen, until the camera is taken off the screen. */
  onRead: (text: string) => void
  /** The camera was refused, is missing, or is withheld from a page on plain HTTP. */
  onUnavailable: () => void
}
