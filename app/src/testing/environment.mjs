import { createRequire } from 'node:module'
import { tsImport } from 'tsx/esm/api'

const require = createRequire(import.meta.url)
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment)

let serverSide

/** Loads the server outside Jest's sandbox, where the phone's mocks and fake timers cannot reach it. */
export default class extends PhoneEnvironment {
  #timers = new Set()

  async setup() {
    await super.setup()
    // React records a stack for each element that is made. Jest would have it 100 calls deep.
    this.global.Error.stackTraceLimit = 10
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...given) => {
        const timer = globalThis[name](...given)
        this.#timers.add(new WeakRef(timer))
        return timer
      }
    }
    this.global.loadServerSide = () =>
      (serverSide ??= tsImport('./serverSide.mts', import.meta.url))
  }

  /** A timer that is left would keep its file's whole app in memory, and the worker running. */
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer.deref())
    await super.teardown()
  }
}
