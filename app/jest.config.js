const { readFileSync } = require('node:fs')
const { globSync } = require('tinyglobby')

/** Packages that ship only ES modules or untranspiled source, beyond those that jest-expo knows. */
const UNTRANSPILED = ['@noble', 'htmlparser2', 'dom', 'entities', 'nanoevents', 'qr']

/** React's renderer is 700 KB of plain JavaScript. */
const TRANSPILED = '/react-native/Libraries/Renderer/implementations/'

/**
 * Reading a global of Jest's sandbox is slow, so each module is handed those that are read most.
 * Not `Symbol`, since react-native-svg declares a class of that name.
 */
const BUILT_INS = 'Array Error JSON Map Math Number Object Reflect Set String WeakMap process'

/** The sync engine's own tests reach nothing of a platform, so each runs under one preset. */
const LEFT_TO_THE_OTHER = {
  ios: 'src/offline/simulation.test.ts',
  android: 'src/offline/!(simulation).test.ts',
}

const choosesItsModules = (file) => /\b(jest\.mock|require)\(/.test(readFileSync(file, 'utf8'))

/**
 * Each file has a sandbox of its own, in which the app is loaded and warms up again. That is a third of
 * a whole run. So with `APP_TESTS=2/3`, the second third of the files is run, and in one sandbox as
 * far as they allow.
 */
function filesToRun(platform) {
  const ignore = LEFT_TO_THE_OTHER[platform]
  const all = globSync('src/**/*.test.{ts,tsx}', { cwd: __dirname, ignore, absolute: true }).sort()
  if (!process.env.APP_TESTS) return { testMatch: all }
  const [part, parts] = process.env.APP_TESTS.split('/').map(Number)
  const files = all.filter((_, index) => index % parts === part - 1)
  return {
    testMatch: ['<rootDir>/src/testing/together.ts', ...files.filter(choosesItsModules)],
    globals: { filesTogether: files.filter((file) => !choosesItsModules(file)) },
  }
}

function project(platform) {
  const { watchPlugins: _onlyForTheRoot, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [packages, ...neverTransformed] = preset.transformIgnorePatterns
  const [scripts, [, { caller }]] = Object.entries(preset.transform).find(
    ([, transformer]) => transformer[0] === 'babel-jest',
  )
  return {
    ...preset,
    transform: {
      ...preset.transform,
      '\\.po$': '<rootDir>/scripts/catalogue-module.js',
      // Told the engine, as it is by Metro, Babel leaves classes and async functions as they are.
      [scripts]: [
        '<rootDir>/src/testing/transformer.cjs',
        { caller: { ...caller, engine: 'hermes' } },
      ],
    },
    sandboxInjectedGlobals: BUILT_INS.split(' '),
    ...filesToRun(platform),
    testEnvironment: '<rootDir>/src/testing/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`),
      TRANSPILED,
      ...neverTransformed,
    ],
  }
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // A worker keeps some of each file that it has run, so it is replaced before its heap is full.
  workerIdleMemoryLimit: '1500MB',
}
