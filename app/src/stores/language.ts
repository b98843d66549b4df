import { chooseLocale, currentLocale, setLocale, type ChosenLocale } from '@hybrid-school/core'
import { create } from 'zustand'
import { isLoaded, loadLanguage } from '../languages'
import { browser } from '../platform/browser'
import { deviceLanguages } from '../platform/locale'
import { findAccount, storeLanguage, useDevice, type Account } from './accounts'

/** `isAwaited` while an account has opened whose language is still loading. */
export const useLanguage = create(() => ({ locale: currentLocale(), isAwaited: false }))

const openAccount = () => findAccount(useDevice.getState().activeKey ?? '')

const localeGiven = (choice: ChosenLocale | null, account?: Account) =>
  chooseLocale([choice ?? '', ...deviceLanguages(), account?.networkLanguage ?? ''])

/** Each account has its own choice, and so have the screens before one is open. */
const choiceOf = (account?: Account) => (account ?? useDevice.getState()).language ?? null

/** The choice, or else the device's language, or else the network's. */
export const localeOf = (account?: Account) => localeGiven(choiceOf(account), account)

export const currentChoice = () => choiceOf(openAccount())

/** Changes to the language of whoever holds the device. If that cannot be loaded, the last one stays. */
export async function applyLanguage() {
  const wanted = localeOf(openAccount())
  if (!isLoaded(wanted)) await loadLanguage(wanted).catch(console.warn)
  if (wanted !== localeOf(openAccount())) return
  if (isLoaded(wanted)) setLocale(wanted)
  browser.declareLanguage(currentLocale())
  useLanguage.setState({ locale: currentLocale(), isAwaited: false })
}

/** Gives a way to stop. */
export const followLanguage = () =>
  useDevice.subscribe((now, before) => {
    if (now.activeKey !== before.activeKey && !isLoaded(localeOf(openAccount())))
      useLanguage.setState({ isAwaited: true })
    void applyLanguage()
  })

/** Null follows the device. Rejects, and changes nothing, if the language cannot be loaded. */
export async function chooseLanguage(choice: ChosenLocale | null) {
  await loadLanguage(localeGiven(choice, openAccount()))
  await storeLanguage(choice)
}
