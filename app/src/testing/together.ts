// Runs many test files in one sandbox. jest.config.js chooses them.
import { relative } from 'node:path'

declare const filesTogether: string[]

for (const file of filesTogether) {
  describe(relative(process.cwd(), file), () => {
    require(file)
    afterAll(() => void jest.restoreAllMocks().clearAllMocks())
  })
}
