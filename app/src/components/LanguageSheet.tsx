import { CHOSEN_LOCALES, LANGUAGE_NAMES, t, type ChosenLocale } from '@hybrid-school/core'
import { useState } from 'react'
import { View } from 'react-native'
import { chooseLanguage, currentChoice } from '../stores/language'
import { Banner, CheckRow, Sheet } from './ui'

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const [failed, setFailed] = useState(false)
  const choose = (choice: ChosenLocale | null) =>
    chooseLanguage(choice).then(onClose, () => setFailed(true))
  return (
    <Sheet title={t('Language')} onClose={onClose}>
      {failed && (
        <Banner
          icon="alert-circle-outline"
          message={t('That language did not load. Connect and try again.')}
        />
      )}
      <View role="radiogroup" aria-label={t('Language')}>
        {[null, ...CHOSEN_LOCALES].map((choice) => (
          <CheckRow
            key={String(choice)}
            kind="radio"
            label={choice ? LANGUAGE_NAMES[choice] : t('Same as this device')}
            checked={choice === currentChoice()}
            onChange={() => void choose(choice)}
          />
        ))}
      </View>
    </Sheet>
  )
}
