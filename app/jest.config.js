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
  ios: 'src/offline/simulation\\.test\\.ts$',
  android: 'src/offline/(?!simulation)\\w+\\.test\\.ts$',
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
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [...preset.testPathIgnorePatterns, LEFT_TO_THE_OTHER[platform]],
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
