/* global jest */
// The library's own JavaScript runs; only its native module is stood in for.
const { NativeModules } = require('react-native')

NativeModules.RNDatePicker = {
  openPicker: jest.fn(),
  closePicker: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}

module.exports = jest.requireActual('react-native-date-picker')
