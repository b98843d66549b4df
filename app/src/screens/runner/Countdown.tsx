import { t, type Test } from '@hybrid-school/core'
import { useEffect } from 'react'
import { View } from 'react-native'
import { Badge } from '../../components/ui'
import { useNow } from '../../offline/StudentWorkProvider'
import { formatTimeLeft, showsTimer } from './runnerModel'

const LAST_MINUTE_MS = 60_000

interface CountdownProps {
  test: Test
  deadlineAt: number
  onTimeUp: (timeUp: boolean) => void
}

/** Reads the clock rather than counting ticks, which stop while the app is in the background. */
export function Countdown({ test, deadlineAt, onTimeUp }: CountdownProps) {
  const leftMs = deadlineAt - useNow(500)
  const timeUp = leftMs <= 0
  useEffect(() => onTimeUp(timeUp), [timeUp, onTimeUp])

  if (!showsTimer(test, leftMs)) return null
  const left = formatTimeLeft(leftMs)
  return (
    <View accessible role="timer" aria-label={t('Time left {left}', { left })}>
      <Badge icon="timer-outline" label={left} tone={leftMs <= LAST_MINUTE_MS ? 'bad' : 'accent'} />
    </View>
  )
}
