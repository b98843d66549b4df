import { findChromium } from './programs'

/** The system's own browser, kept from calling its maker's services. */
export const CHROMIUM_LAUNCH = {
  // Looked up at launch: a command may install it after this file has loaded.
  get executablePath() {
    return findChromium()
  },
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    // A generated picture and tone stand in for the camera, once a test grants the permission.
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    // Tests serve everything from 127.0.0.1, so no name ever needs looking up.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
}

export const PHONE = { width: 390, height: 844 }
export const SMALL_PHONE = { width: 320, height: 568 }
export const LAPTOP = { width: 1280, height: 800 }
