import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useOnline } from '../api/connectivity'
import { ServerSocket } from '../api/socket'
import { useAccount, useApi } from './session'

const SocketContext = createContext<ServerSocket | null>(null)

export function useSocket(): ServerSocket {
  const socket = useContext(SocketContext)
  if (!socket) throw new Error('This needs a signed-in account around it.')
  return socket
}

export function SocketProvider({ children }: { children: ReactNode }) {
  const api = useApi()
  const [socket] = useState(() => new ServerSocket(api))
  const { needsSignIn } = useAccount()
  const enabled = useOnline() && !needsSignIn

  useEffect(() => {
    socket.setEnabled(enabled)
    // A phone closes the sockets of an app in the background.
    const appState = AppState.addEventListener('change', () => socket.settle())
    return () => {
      appState.remove()
      socket.setEnabled(false)
    }
  }, [socket, enabled])

  return <SocketContext value={socket}>{children}</SocketContext>
}
