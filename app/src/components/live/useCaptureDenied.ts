import { useQuery } from '@tanstack/react-query'
import { isCaptureDenied } from '../../platform/capturePermission'

export const CAPTURE_DENIED_KEY = ['capture-denied']

/** Whether the camera or the microphone has been refused. It never asks the user. */
export const useCaptureDenied = () =>
  useQuery({
    queryKey: CAPTURE_DENIED_KEY,
    queryFn: isCaptureDenied,
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  }).data ?? false
