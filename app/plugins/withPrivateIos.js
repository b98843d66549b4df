const { withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins')

const LAUNCHED = '    return super.application(application, didFinishLaunchingWithOptions'

const NO_BACKUP = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`

/** Downloads and saved replies, which name students, would otherwise go to the owner's iCloud. */
const withoutBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(LAUNCHED)) throw new Error('AppDelegate.swift has an unknown layout.')
    if (!contents.includes(NO_BACKUP)) {
      mod.modResults.contents = contents.replace(LAUNCHED, NO_BACKUP + LAUNCHED)
    }
    return mod
  })

/** expo-notifications asks for push, which the app does not use and a free account cannot sign. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

module.exports = (config) => withoutPush(withoutBackup(config))
