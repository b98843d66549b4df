import { t } from '@hybrid-school/core'
import { addHours } from 'date-fns/addHours'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { startOfHour } from 'date-fns/startOfHour'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import DatePicker from 'react-native-date-picker'
import { Icon, Tappable, Text } from '../components/ui'
import { fieldStyles } from '../components/ui/Field'
import { currentPack } from '../languages'
import { dateWords } from '../offline/timeWords'
import { colors, space } from '../theme'
import type { DateTimeInputProps } from './DateTimeInput.types'

export function DateTimeInput({ label, value, onChange, invalid, dayOnly }: DateTimeInputProps) {
  const [openedAt, setOpenedAt] = useState<Date>()
  const shown = value
    ? dateWords(parseISO(value), dayOnly ? 'dayOfYear' : 'dayOfYearAndTime')
    : t('Not set')
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpenedAt(value ? parseISO(value) : startOfHour(addHours(new Date(), 1)))}
        style={[fieldStyles.box, styles.opener, invalid && fieldStyles.invalid]}
      >
        <Text variant="reading" color={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color={colors.muted} />
      </Tappable>
      {/* Mounted only while open: each picker removes every other picker's listeners when it renders. */}
      {openedAt && (
        <DatePicker
          modal
          open
          mode={dayOnly ? 'date' : 'datetime'}
          title={label}
          locale={currentPack()?.dateLocale.code}
          confirmText={t('Confirm')}
          cancelText={t('Cancel')}
          date={openedAt}
          onCancel={() => setOpenedAt(undefined)}
          onConfirm={(date) => {
            setOpenedAt(undefined)
            onChange(dayOnly ? format(date, 'yyyy-MM-dd') : date.toISOString())
          }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
})
