import { CHROMIUM_LAUNCH } from '../../scripts/lib/chromium'
import { findChromium, findHeadlessShell } from '../../scripts/lib/programs'

/** These spare the processor, and would falsify the benchmark's figures. */
const args = [
  ...CHROMIUM_LAUNCH.args,
  // A test's page is closed long before optimising its code or tidying its heap pays off.
  '--js-flags=--no-opt --invocation-count-for-maglev=4000 --single-threaded-gc --min-semi-space-size=32 --no-flush-bytecode --no-memory-reducer',
  '--disable-gpu',
  // Chromium compiles every script that a service worker stores, for seconds, unless a header of
  // the reply says "none". This names one that the server always sends with that value.
  '--enable-blink-features=CacheStorageCodeCacheHint',
  '--enable-features=CacheStorageCodeCacheHintHeader:name/x-permitted-cross-domain-policies',
]

/** A third less work for each test, as it draws no window. */
export const HEADLESS_SHELL_LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH || (findHeadlessShell() ?? findChromium()),
  args,
}

/** Every page may film and listen. The camera is a slow one, so that there is less to encode. */
export const WITH_CAMERA = {
  launchOptions: {
    ...HEADLESS_SHELL_LAUNCH,
    args: [...args, '--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream=fps=8'],
  },
}

/** For a test of notifications, which the headless shell never shows. */
export const WHOLE_BROWSER = { launchOptions: { executablePath: findChromium(), args } }
