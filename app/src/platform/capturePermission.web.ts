import type { IsCaptureDenied } from './capturePermission.types'

export const isCaptureDenied: IsCaptureDenied = async () => {
  // Older browsers know neither name.
  const answers = await Promise.allSettled(
    (['camera', 'microphone'] as const).map(async (name) => navigator.permissions.query({ name })),
  )
  return answers.some((answer) => answer.status === 'fulfilled' && answer.value.state === 'denied')
}
