import { createRequire } from 'node:module'
import { tsImport } from 'tsx/esm/api'

const require = createRequire(import.meta.url)
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment)

let serverSide

/** Loads the server outside Jest's sandbox, where the phone's mocks and fake timers cannot reach it. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup()
    this.global.loadServerSide = () =>
      (serverSide ??= tsImport('./serverSide.mts', import.meta.url))
  }
}
