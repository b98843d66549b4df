import { t } from '@hybrid-school/core'
import { VideoView } from 'expo-video'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState, Platform, StyleSheet } from 'react-native'
import { playHls } from '../../platform/playHls'
import { usePlayer } from '../media/usePlayer'
import { Button, IconButton } from '../ui'
import { createEdgeKeeper, READING_EVERY_MS } from './liveEdge'
import { StageBar, StageNote } from './Stage'

const FULLSCREEN = { enable: true }

interface LiveScreenProps {
  uri: string
  /** A student's voice, with no picture: it shows only a button, if the browser blocks its sound. */
  voice?: boolean
  onBroken(): void
  /** Asks for a `FullStage`. Left out when it is in one. */
  onExpand?(): void
}

/** Plays one address. Give it the address as its key. */
export function LiveScreen({ uri, voice, onBroken, onExpand }: LiveScreenProps) {
  const player = usePlayer(null)
  const view = useRef<VideoView>(null)
  const [started, setStarted] = useState(false)
  const [soundBlocked, setSoundBlocked] = useState(false)
  const giveUp = useEffectEvent(onBroken)

  useEffect(() => {
    if (!view.current) return
    const stop = playHls({
      player,
      view: view.current,
      uri,
      label: voice ? t('The student’s voice') : t('The teacher’s video'),
      onBroken: () => giveUp(),
      onSoundBlocked: () => setSoundBlocked(true),
    })
    const steer = createEdgeKeeper()
    let rate = 1
    const readings = setInterval(() => {
      if (AppState.currentState === 'background') return
      const steering = steer(player.currentTime, player.bufferedPosition)
      if (steering === 'stuck' || player.status === 'error') return giveUp()
      if (steering.moving) setStarted(true)
      if (steering.skip) player.seekBy(steering.skip)
      if (steering.rate !== rate) player.playbackRate = rate = steering.rate
    }, READING_EVERY_MS)
    return () => {
      clearInterval(readings)
      stop()
    }
  }, [player, uri, voice])

  function turnOnSound() {
    player.muted = false
    setSoundBlocked(false)
  }

  const picture = (
    <VideoView
      ref={view}
      player={player}
      style={voice ? styles.unseen : styles.picture}
      contentFit="contain"
      nativeControls={false}
      fullscreenOptions={FULLSCREEN}
      playsInline
    />
  )
  const soundButton = soundBlocked && (
    <Button
      label={t('Turn on sound')}
      icon="volume-high-outline"
      variant="accent"
      compact
      onPress={turnOnSound}
    />
  )
  if (voice)
    return (
      <>
        {picture}
        {soundButton}
      </>
    )
  return (
    <>
      {picture}
      {!started && <StageNote icon="videocam-outline" message={t('Connecting to the video…')} />}
      <StageBar edge="bottom">
        {soundButton}
        {started && onExpand && (
          <IconButton
            icon="expand-outline"
            label={t('Full screen')}
            onPress={Platform.OS === 'web' ? () => void view.current?.enterFullscreen() : onExpand}
          />
        )}
      </StageBar>
    </>
  )
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
})
