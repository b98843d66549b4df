import { DEFAULT_LANGUAGE } from '@hybrid-school/core'
import { findAccount, useDevice } from '../stores/accounts'

/** The network's language, in which the server reads typed numbers, and so must the app. */
export const numberLanguage = () =>
  findAccount(useDevice.getState().activeKey ?? '')?.networkLanguage ?? DEFAULT_LANGUAGE
