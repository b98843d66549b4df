type Listener = (event: unknown) => void

/** expo-audio's native `AudioStream`, after AudioStream.kt and AudioStream.swift. Its hook is the real one. */
export class NativeMicrophone {
  /** Every one that has been made, in order. */
  static made: NativeMicrophone[] = []
  readonly id = String(NativeMicrophone.made.push(this))
  isStreaming = false
  private isReleased = false
  private readonly listeners = new Map<string, Listener>()

  constructor(readonly options: { sampleRate: number; channels: number; encoding: string }) {}

  addListener(event: string, listener: Listener) {
    this.listeners.set(event, listener)
    return { remove: () => this.listeners.delete(event) }
  }

  start = async () => this.setStreaming(true)
  stop = () => this.setStreaming(false)

  release() {
    this.isStreaming = false
    this.isReleased = true
  }

  /** Gives 16-bit samples, a tenth of a second at a time, if it is on. */
  hear(samples: Uint8Array, sampleRate = this.options.sampleRate) {
    const size = sampleRate / 5
    for (let at = 0; at < samples.length && this.isStreaming; at += size) {
      const data = new Uint8Array(samples.subarray(at, at + size)).buffer
      this.listeners.get('audioStreamBuffer')?.({ data, sampleRate, channels: 1 })
    }
  }

  private setStreaming(isStreaming: boolean) {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released')
    this.isStreaming = isStreaming
  }
}
