const { getDefaultConfig } = require('expo/metro-config')

// Every checkout on a machine shares one Metro cache, keyed by relative path, but Expo writes a DOM
// component's absolute path into what is cached. So each checkout is given entries of its own.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname }
