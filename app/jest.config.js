/** Packages that ship only ES modules or untranspiled source, beyond those that jest-expo knows. */
const UNTRANSPILED = ['@noble', 'htmlparser2', 'dom', 'entities', 'nanoevents', 'qr']

function project(platform) {
  const { watchPlugins: _onlyForTheRoot, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [packages, ...neverTransformed] = preset.transformIgnorePatterns
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/testing/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { ...preset.transform, '\\.po$': '<rootDir>/scripts/catalogue-module.js' },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`),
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
