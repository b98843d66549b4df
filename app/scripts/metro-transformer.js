// Expo's own transformer, which is also given message catalogues.
const expo = require('@expo/metro-config/babel-transformer')
const catalogue = require('./catalogue-module')

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      file.filename.endsWith('.po') ? { ...file, src: catalogue.process(file.src).code } : file,
    ),
}
