// Makes a module of a message catalogue, for Metro and for Jest.
const PO = require('pofile')

exports.process = (source) => {
  const catalogue = Object.fromEntries(
    PO.parse(source).items.map(({ msgid, msgstr }) => [msgid, msgstr[0]]),
  )
  return { code: `module.exports = ${JSON.stringify(catalogue)}` }
}
