import { onlineManager } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'
import type { HarnessOptions } from '../../../server/src/testing/harness'
import { createApiClient } from '../api/client'
import { afterThisTest } from './cleanup'
import { setNetInfo } from './netInfo'
import { serveSockets } from './sockets'

declare function loadServerSide(): Promise<typeof import('./serverSide.mts')>

export const SERVER_URL = 'http://school.test'

type Reply = Awaited<ReturnType<AxiosAdapter>>
/** Stands between the app and the server: `forward` sends the request on. */
type Meddler = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<Reply>,
) => Promise<Reply>

export const noConnection: Meddler = async (request) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
}

/** A page that is not ours, as a Wi-Fi sign-in page or a proxy gives. */
export const foreignPage =
  (status: number): Meddler =>
  async (config) => ({
    status,
    statusText: '',
    config,
    headers: { 'content-type': 'text/html' },
    data: '<h1>Guest Wi-Fi</h1>',
  })

/**
 * The real routes on an in-memory database, behind every client of the app until the test ends.
 * It starts with one school, a teacher, and a group of `students`.
 */
export async function startStandIn({
  students = 1,
  ...options
}: HarnessOptions & { students?: number } = {}) {
  const {
    createHarness,
    addClassroom,
    addNetwork: _onHarness,
    WebSocket,
    ...builders
  } = await loadServerSide()
  const harness = await createHarness({ inMemory: true, ...options })
  const network = await harness.addNetwork()
  const requests: InternalAxiosRequestConfig[] = []
  const inFlight: Promise<unknown>[] = []
  let meddler: Meddler | undefined

  async function forward(config: InternalAxiosRequestConfig): Promise<Reply> {
    const address = axios.getUri(config)
    if (!address.startsWith(`${SERVER_URL}/`)) return noConnection(config, undefined as never)
    const pending = harness.app.inject({
      method: config.method?.toUpperCase() as 'GET',
      url: address.slice(SERVER_URL.length),
      headers: config.headers.toJSON(true) as Record<string, string>,
      payload: config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data,
    })
    inFlight.push(pending.catch(() => undefined))
    const { statusCode, headers, body, rawPayload } = await pending
    const data = config.responseType === 'arraybuffer' ? new Uint8Array(rawPayload).buffer : body
    return {
      status: statusCode,
      statusText: '',
      headers: { ...headers } as Reply['headers'],
      config,
      data,
    }
  }

  axios.defaults.adapter = (config) => {
    requests.push(config)
    return meddler ? meddler(config, () => forward(config)) : forward(config)
  }
  const sockets = await serveSockets(harness.app, WebSocket, SERVER_URL)
  afterThisTest(async () => {
    meddler = noConnection
    sockets.cut()
    await Promise.all(inFlight)
    await harness.close()
  })

  const setConnected = (connected: boolean) =>
    act(async () => {
      meddler = connected ? undefined : noConnection
      if (connected) sockets.restore()
      else sockets.cut()
      setNetInfo(connected ? {} : { type: 'none', isConnected: false })
      onlineManager.setOnline(connected)
    })

  return {
    ...harness,
    ...builders,
    ...(await addClassroom(network, students)),
    network,
    admin: network.admin,
    /** Every request that the app has made, in order. */
    requests,
    sockets,
    clientFor: ({ token }: { token: string }) => createApiClient(SERVER_URL, () => token),
    meddle: (next?: Meddler) => void (meddler = next),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
  }
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>
