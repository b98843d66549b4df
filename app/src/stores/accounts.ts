import type { ChosenLocale, Identity, Membership } from '@hybrid-school/core'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { create } from 'zustand'
import { forgetSavedQueries } from '../api/queryCache'
import { browser } from '../platform/browser'
import { defaultServerUrl } from '../platform/defaultServer'
import { keyValues } from '../platform/keyValues'
import { clearLeftovers } from '../platform/leftovers'
import { otherTabs } from '../platform/otherTabs'
import { secrets } from '../platform/secrets'
import { checkPin, forgetPin, savePin } from './pins'

export interface Account extends Identity {
  /** Names this person on this server in everything stored. Safe in a file name. */
  key: string
  serverUrl: string
  membership: Membership
  /** The server is a demo. */
  sampleData: boolean
  /** The server refused the token. Offline study goes on, and work waits to be sent. */
  needsSignIn: boolean
  hasPin: boolean
  /** With none, the account follows the device. */
  language?: ChosenLocale | null
}

interface Device {
  /** Where the next sign-in goes. */
  serverUrl: string | null
  accounts: Account[]
  /** The account in use; null on the sign-in and account screens. */
  activeKey: string | null
  /** Of those screens. */
  language?: ChosenLocale | null
}

const STORAGE_KEY = 'device.v1'
const NEW_DEVICE: Device = {
  serverUrl: defaultServerUrl,
  accounts: [],
  activeKey: null,
  language: null,
}

export const useDevice = create<Device>(() => NEW_DEVICE)

const tokens = new Map<string, string>()
const tokenName = (key: string) => `token.${key}`

export const tokenOf = (key: string) => tokens.get(key)

export const accountKeyOf = (serverUrl: string, userId: string) =>
  `${bytesToHex(sha256(utf8ToBytes(serverUrl))).slice(0, 16)}-${userId}`

export const findAccount = (key: string) =>
  useDevice.getState().accounts.find((account) => account.key === key)

let lastSeen: string | null = null
let changesMade = 0

async function change(changes: (device: Device) => Partial<Device>) {
  changesMade += 1
  useDevice.setState(changes)
  lastSeen = JSON.stringify(useDevice.getState())
  await keyValues.setItem(STORAGE_KEY, lastSeen)
}

/** Reads what the device holds. An account with a PIN starts locked. */
export async function loadDevice() {
  const changesBefore = changesMade
  const text = await keyValues.getItem(STORAGE_KEY)
  const device = text ? (JSON.parse(text) as Device) : NEW_DEVICE
  const found = await Promise.all(device.accounts.map(({ key }) => secrets.read(tokenName(key))))
  // A change made meanwhile is newer than what was read.
  if (changesMade !== changesBefore) return
  lastSeen = text
  tokens.clear()
  const accounts = device.accounts.map((account, index) => {
    const token = found[index]
    if (token) tokens.set(account.key, token)
    return token ? account : { ...account, needsSignIn: true }
  })
  const unlocked = useDevice.getState().activeKey
  const open = accounts.find(
    ({ key, hasPin }) => key === device.activeKey && (!hasPin || key === unlocked),
  )
  useDevice.setState({ ...device, accounts, activeKey: open?.key ?? null })
  if (!open || open.key !== unlocked) clearLeftovers()
}

/** Signing out or switching in one browser tab does so in all of them. */
export const followOtherTabs = () =>
  otherTabs.onStorageChange(async () => {
    if ((await keyValues.getItem(STORAGE_KEY)) !== lastSeen) await loadDevice()
  })

export const chooseServer = (serverUrl: string) => change(() => ({ serverUrl }))

/** A language that is chosen with no account open goes to the next one to open, and no other. */
let languageJustChosen = false

function languageOnOpening(key: string) {
  const chooser = (!languageJustChosen && findAccount(key)) || useDevice.getState()
  languageJustChosen = false
  return chooser.language
}

export function storeLanguage(language: ChosenLocale | null) {
  const { activeKey } = useDevice.getState()
  languageJustChosen = !activeKey
  return activeKey ? updateAccount(activeKey, { language }) : change(() => ({ language }))
}

const withFields = (accounts: Account[], key: string, fields: Partial<Account>) =>
  accounts.map((account) => (account.key === key ? { ...account, ...fields } : account))

export async function unlockAccount(key: string, pin: string) {
  const verdict = await checkPin(key, pin)
  if (!verdict.opens) return verdict
  const language = languageOnOpening(key)
  await change(({ accounts }) => ({
    accounts: withFields(accounts, key, { language }),
    activeKey: key,
  }))
  return verdict
}

export async function lockAccount() {
  await change(() => ({ activeKey: null }))
  browser.resetAddress()
  clearLeftovers()
}

export const updateAccount = (key: string, fields: Partial<Account>) =>
  change(({ accounts }) => ({ accounts: withFields(accounts, key, fields) }))

export async function setPin(key: string, pin: string) {
  await savePin(key, pin)
  await updateAccount(key, { hasPin: true })
}

type NewAccount = Omit<Account, 'key' | 'needsSignIn' | 'hasPin'>

/**
 * Adds and opens an account. Signing in again finds the same key, and so the same queue. Doing so
 * for a locked account is how a forgotten PIN is reset.
 */
export async function addAccount(details: NewAccount, token: string) {
  const key = accountKeyOf(details.serverUrl, details.user.id)
  await secrets.write(tokenName(key), token)
  tokens.set(key, token)
  const hasPin = useDevice.getState().activeKey === key && !!findAccount(key)?.hasPin
  const account = { ...details, key, needsSignIn: false, hasPin, language: languageOnOpening(key) }
  await change(({ accounts }) => ({
    accounts: [...accounts.filter((other) => other.key !== key), account],
    activeKey: key,
  }))
  if (!hasPin) await forgetPin(key)
  return account
}

/** Forgets the token and the saved replies. The queue stays for the next sign-in. */
export async function removeAccount(key: string) {
  tokens.delete(key)
  await change(({ accounts, activeKey }) => ({
    accounts: accounts.filter((account) => account.key !== key),
    activeKey: activeKey === key ? null : activeKey,
  }))
  browser.resetAddress()
  await Promise.all([secrets.remove(tokenName(key)), forgetPin(key), forgetSavedQueries(key)])
  clearLeftovers()
}
