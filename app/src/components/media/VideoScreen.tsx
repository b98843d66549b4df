import { t } from '@hybrid-school/core'
import { VideoView } from 'expo-video'
import {
  useEffectEvent,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { colors, radius } from '../../theme'
import { Icon, Tappable } from '../ui'
import { PlaybackMeter, type Playback } from './playbackMeter'
import { usePlayer } from './usePlayer'

const READING_EVERY_SECONDS = 0.5
const FULLSCREEN = { enable: true }

/** Where the viewer is. It outlives a player, whose source may have to be replaced. */
export interface Place {
  position: number
  playing: boolean
  /** A stop paused it, so it goes on when that is lifted. */
  interrupted?: boolean
}

/** A moment that the viewer may not pass, by playing or by seeking, until it is taken away. */
export interface Stop {
  atSeconds: number
  /** The video stays paused while this is true, and then goes on if it was playing. */
  holding: boolean
  onReached(): void
}

interface VideoScreenProps {
  stop?: Stop
  uri: string
  posterUri: string | null
  place: RefObject<Place>
  onPlayback(playback: Playback): void
  onError(): void
}

export const VideoFrame = ({ children }: { children?: ReactNode }) => (
  <View style={styles.frame}>{children}</View>
)

/** Plays one source. Give it the source as its key. */
export function VideoScreen({
  uri,
  posterUri,
  place,
  stop,
  onPlayback,
  onError,
}: VideoScreenProps) {
  const player = usePlayer(uri)
  const [started, setStarted] = useState(false)
  const report = useEffectEvent(onPlayback)
  const fail = useEffectEvent(onError)
  const view = useRef<VideoView>(null)
  const holding = !!stop?.holding

  /** Gives where the viewer is, once any stop has been obeyed. */
  const obeyStop = useEffectEvent((position: number, playing: boolean) => {
    if (!stop) return position
    // One that was set past the end is met at the end.
    const at = Math.min(stop.atSeconds, player.duration || Infinity)
    const before = place.current.position
    if (position < at || !(playing || position > before)) return position
    place.current.interrupted ||= playing && at < player.duration
    player.pause()
    // From within the player's own event, which is all that runs in Android's full screen.
    // A browser rejects this if it is not in full screen.
    view.current?.exitFullscreen().catch(() => undefined)
    stop.onReached()
    // A viewer who came back to the video beyond the stop keeps their place.
    if (before > at || position === at) return position
    player.currentTime = at
    return at
  })

  useEffect(() => {
    if (holding || !place.current.interrupted) return
    place.current.interrupted = false
    player.play()
  }, [holding, player, place])

  // A layout effect ends before the player is released, after which it throws when touched.
  useLayoutEffect(() => {
    const meter = new PlaybackMeter((playback) => report(playback))
    let placed = false
    let failed = false
    let playing = false

    function read(reached = player.currentTime) {
      if (!placed || failed) return
      const position = obeyStop(reached, playing)
      place.current = { ...place.current, position, playing }
      const { duration, playbackRate: rate } = player
      meter.note({ at: performance.now(), position, duration, rate, playing })
    }

    function takePlace() {
      if (placed) return
      placed = true
      const { position, playing: wasPlaying } = place.current
      // A video that was watched to its end starts again.
      const start = position < player.duration - 1 ? position : 0
      if (start > 0) player.currentTime = start
      if (wasPlaying && start === position) player.play()
      read(start)
    }

    const listeners = [
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay') takePlace()
        if (status !== 'error') return
        failed = true
        meter.flush()
        fail()
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        playing = isPlaying
        if (isPlaying) setStarted(true)
        read()
      }),
      player.addListener('timeUpdate', () => read()),
      player.addListener('playToEnd', () => {
        read(player.duration)
        meter.flush()
      }),
    ]
    if (player.status === 'readyToPlay') takePlace()
    player.timeUpdateEventInterval = READING_EVERY_SECONDS
    return () => {
      for (const listener of listeners) listener.remove()
      player.timeUpdateEventInterval = 0
      meter.flush()
    }
  }, [player, place])

  return (
    <VideoFrame>
      <VideoView
        ref={view}
        player={player}
        style={styles.fill}
        contentFit="contain"
        nativeControls={started && !holding}
        fullscreenOptions={FULLSCREEN}
        playsInline
      />
      {!started && (
        <Tappable aria-label={t('Play video')} onPress={() => player.play()} style={styles.cover}>
          {!!posterUri && (
            <Image
              aria-hidden
              source={{ uri: posterUri }}
              resizeMode="contain"
              style={styles.poster}
            />
          )}
          <View style={styles.play}>
            <Icon name="play" size={28} color={colors.navy} />
          </View>
        </Tappable>
      )}
    </VideoFrame>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', width: '100%', height: '100%' },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  poster: { ...StyleSheet.absoluteFill, backgroundColor: colors.navy },
  play: {
    width: 64,
    height: 64,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
})
