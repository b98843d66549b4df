import type { ClientEvent, LiveSession, QuickAnswer, TypedQuickQuestion } from '@hybrid-school/core'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import { liveSessionQuery, noteSession } from '../../../api/live'
import type { ServerSocket, SocketEvent } from '../../../api/socket'
import { toast } from '../../../components/ui'
import { newId } from '../../../platform/ids'
import { useApi } from '../../../stores/session'
import { useSocket } from '../../../stores/socket'
import { applyEvent, EMPTY_ROOM, type Room } from './roomModel'

/** Events that come within this time of one another are drawn together. */
const GATHER_MS = 50

export type RoomActions = ReturnType<typeof createRoom>['actions']

export interface RoomProps {
  room: Room
  actions: RoomActions
}

function createRoom(socket: ServerSocket, sessionId: string) {
  const store = createStore<Room>(() => EMPTY_ROOM)
  let latest = EMPTY_ROOM
  let drawing: ReturnType<typeof setTimeout> | undefined

  function draw() {
    clearTimeout(drawing)
    drawing = undefined
    store.setState(latest, true)
  }
  const sendIfJoined = (event: ClientEvent) => {
    if (latest.link === 'joined') socket.send(event)
  }
  const unsentBut = (id: string) => latest.unsent.filter((message) => message.id !== id)

  const actions = {
    join: () => socket.send({ type: 'join', sessionId, afterSeq: latest.messages[0]?.seq }),
    /** Given the id of a refused message, tries it again. */
    say(text: string, id = newId()) {
      latest = { ...latest, unsent: [{ id, text }, ...unsentBut(id)] }
      draw()
      sendIfJoined({ type: 'chat', id, text })
    },
    discard(id: string) {
      latest = { ...latest, unsent: unsentBut(id) }
      draw()
    },
    setHand: (raised: boolean, userId?: string) =>
      sendIfJoined({ type: 'raise_hand', raised, userId }),
    setMuted: (muted: boolean) => sendIfJoined({ type: 'mute_all', muted }),
    setFloor: (userId: string | null) => sendIfJoined({ type: 'floor', userId }),
    setRecording: (on: boolean) => sendIfJoined({ type: 'record', on }),
    ask: (question: string | TypedQuickQuestion) => sendIfJoined({ type: 'ask', question }),
    answer: (answer: QuickAnswer) => sendIfJoined({ type: 'answer', ...answer }),
    endQuestion: (questionId: string, showResult: boolean) =>
      sendIfJoined({ type: 'end_question', questionId, showResult }),
  }

  function receive(event: SocketEvent) {
    const wasJoined = latest.link === 'joined'
    latest = applyEvent(latest, event)
    drawing ??= setTimeout(draw, GATHER_MS)
    if (event.type === 'connected') actions.join()
    if (wasJoined || latest.link !== 'joined') return
    // The server stores an id once, so what was sent just before a drop is not said twice.
    for (const { id, text, refusal } of [...latest.unsent].reverse()) {
      if (!refusal) socket.send({ type: 'chat', id, text })
    }
  }
  return { store, actions, receive }
}

/** Is in the session's room for as long as it is mounted, rejoining after every drop. */
export function useRoom(sessionId: string) {
  const api = useApi()
  const queries = useQueryClient()
  const socket = useSocket()
  const [{ store, actions, receive }] = useState(() => createRoom(socket, sessionId))

  useEffect(() => {
    const { queryKey } = liveSessionQuery(api, sessionId)
    const showState = (state: LiveSession['state']) => {
      const session = queries.getQueryData(queryKey)
      if (session) noteSession(queries, { ...session, state })
    }

    const stopListening = socket.listen((event) => {
      receive(event)
      if (event.type === 'state' && event.session.id === sessionId) {
        noteSession(queries, event.session)
      } else if (event.type === 'ended' && event.sessionId === sessionId) {
        // For someone who was removed, the server's refusal says why.
        if (event.reason === 'removed') void queries.invalidateQueries({ queryKey })
        else showState(event.reason)
      } else if (event.type === 'error' && event.event !== 'join' && !event.id) {
        toast(event.message, 'bad')
      }
    })
    return () => {
      socket.send({ type: 'leave' })
      stopListening()
    }
  }, [api, queries, socket, sessionId, receive])

  return { room: useStore(store), actions }
}
