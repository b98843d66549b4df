const { createElement } = require('react')
const { View } = require('react-native')

module.exports = {
  __esModule: true,
  default: (props) => createElement(View, { testID: 'pdf', ...props }),
}
