import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { noteSession } from '../../api/live'
import { useSocket } from '../../stores/socket'

/** Follows live classes that are moved, started, ended or cancelled, from outside their rooms. */
export function useSessionNews() {
  const socket = useSocket()
  const queries = useQueryClient()
  useEffect(
    () =>
      socket.listen((event) => {
        if (event.type === 'live_session') noteSession(queries, event.session)
      }),
    [socket, queries],
  )
}
