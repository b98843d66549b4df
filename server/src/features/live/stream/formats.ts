import { SCREEN_PICTURE, STREAM_PICTURE } from '@hybrid-school/core'

/** What passes from the decoder to the encoder is 16-bit mono, and planar YUV 4:2:0. */
export const RAW = { samplesPerSecond: 48_000, sampleBytes: 2 }
export const samplesIn = (ms: number) => Math.round((ms * RAW.samplesPerSecond) / 1000)

const picture = ({ width, height }: typeof STREAM_PICTURE, framesPerSecond: number) => ({
  width,
  height,
  framesPerSecond,
  frameBytes: width * height * 1.5,
  samplesPerFrame: RAW.samplesPerSecond / framesPerSecond,
})
export type Picture = ReturnType<typeof picture>

/** A screen has three times a camera's pixels and a third of its frames, so they cost alike. */
export const PICTURES = {
  camera: picture(STREAM_PICTURE, 15),
  screen: picture(SCREEN_PICTURE, 5),
  voice: undefined,
}

/** What one run of an encoder carries. */
export type Source = keyof typeof PICTURES
