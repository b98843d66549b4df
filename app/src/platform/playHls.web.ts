import type Hls from 'hls.js'
import type { PlayHls } from './playHls.types'

export const playHls: PlayHls = ({ player, view, uri, label, onBroken, onSoundBlocked }) => {
  const video: HTMLVideoElement = view.nativeRef.current
  let hls: Hls | undefined
  let ended = false

  // Only hls.js lets us steer toward the live edge, so the browser's own HLS is for iPhones.
  async function attach() {
    if (!('MediaSource' in window)) return video.setAttribute('src', uri)
    const { default: Hls } = await import('hls.js/light')
    if (ended) return
    hls = new Hls({ backBufferLength: 10, lowLatencyMode: false })
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onBroken())
    hls.loadSource(uri)
    hls.attachMedia(video)
  }

  // Not `player.play()`, which hides the browser's refusal.
  async function play() {
    try {
      await video.play()
    } catch (error) {
      if ((error as Error).name !== 'NotAllowedError') throw error
      player.muted = true
      onSoundBlocked()
      await video.play()
    }
  }

  video.setAttribute('aria-label', label)
  video.addEventListener('loadedmetadata', () => play().catch(() => ended || onBroken()), {
    once: true,
  })
  attach().catch(onBroken)
  return () => {
    ended = true
    hls?.destroy()
  }
}
