import { t } from '@hybrid-school/core'
import { useEffect, useState } from 'react'
import { Button } from '../../components/ui'
import { browser } from '../../platform/browser'
import { defaultServerUrl } from '../../platform/defaultServer'
import { SignIn } from './SignIn'

/** The code of the card whose QR code opened this page, and a way to forget it. */
export function useLinkedCard() {
  const [code, setCode] = useState(browser.takeCardCode)
  useEffect(() => browser.onCardLink(setCode), [])
  return [code, () => setCode(undefined)] as const
}

export const LinkedCard = ({ code, onDone }: { code: string; onDone: () => void }) => (
  <SignIn key={code} serverUrl={defaultServerUrl!} linkedCode={code} onDone={onDone}>
    <Button variant="linkOnNavy" label={t('Not now')} onPress={onDone} />
  </SignIn>
)
