/* eslint-disable @typescript-eslint/no-require-imports -- Jest reads its settings as CommonJS. */
const { join } = require('node:path')
const [phone] = require('../../app/jest.config.js').projects

module.exports = {
  ...phone,
  rootDir: join(__dirname, '../../app'),
  testMatch: ['**/recordPhone.tsx'],
}
