const { withGradleProperties } = require('expo/config-plugins')

/** Android gives AsyncStorage 6 MB unless told, which 60 days of three students' work can fill. */
const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' }

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== ROOM.key), ROOM]
    return mod
  })
