import {
  ALL_NEEDS,
  currentLocale,
  ErrorReply,
  SERVER_TIME_HEADER,
  SHOWS_HEADER,
  t,
} from '@hybrid-school/core'
import axios, {
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
  type AxiosResponseTransformer,
} from 'axios'
import { createNanoEvents } from 'nanoevents'
import { noteContact } from './connectivity'
import { ApiFailure, OFFLINE_MESSAGE } from './failure'

const TIMEOUT_MS = 30_000

/** A refusal is JSON even when bytes were asked for. */
const decodeRefusal: AxiosResponseTransformer = (data: ArrayBuffer, _headers, status = 0) => {
  if (status < 400) return data
  try {
    return JSON.parse(new TextDecoder().decode(data))
  } catch {
    return undefined
  }
}

export const AS_BYTES = { responseType: 'arraybuffer', transformResponse: decodeRefusal } as const

export type ApiClient = ReturnType<typeof createApiClient>

interface ApiEvents {
  serverTime(serverTimeMs: number): void
  refusal(failure: ApiFailure, request: { path: string; token?: string }): void
}

/**
 * A client for one account on one server. `readToken` only ever gives that account's token, so a
 * request that outlives a switch of accounts cannot go out as somebody else.
 */
export function createApiClient(
  serverUrl: string,
  readToken: () => string | undefined = () => undefined,
  readLocale = currentLocale,
) {
  const events = createNanoEvents<ApiEvents>()

  async function exchange<Reply>(method: string, path: string, config?: AxiosRequestConfig) {
    const token = readToken()
    const response = await axios
      .request<Reply>({
        timeout: TIMEOUT_MS,
        ...config,
        method,
        baseURL: serverUrl,
        url: path,
        // The token never follows an address in a reply to another host.
        allowAbsoluteUrls: false,
        headers: {
          'Accept-Language': readLocale(),
          [SHOWS_HEADER]: ALL_NEEDS.join(),
          ...config?.headers,
          ...bearer(token),
        },
        validateStatus: null,
      })
      .catch((error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error
        noteContact(false)
        throw transportFailure(error.code)
      })

    // Only our server stamps its replies, which is what tells it from a Wi-Fi sign-in page.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER])
    const ours = serverTime > 0
    noteContact(ours)
    if (ours) events.emit('serverTime', serverTime)
    if (ours && (response.status < 300 || response.status === 304)) return response

    const failure = replyFailure(response, ours)
    if (failure.kind === 'refused') events.emit('refusal', failure, { path, token })
    throw failure
  }

  const send = async <Reply>(method: string, path: string, config?: AxiosRequestConfig) =>
    (await exchange<Reply>(method, path, config)).data

  return {
    serverUrl,
    /** For a caller that needs the reply's status or headers. */
    exchange,
    get: <Reply>(path: string, params?: object, config?: AxiosRequestConfig) =>
      send<Reply>('GET', path, { ...config, params }),
    getBytes: async (path: string, params?: object, config?: AxiosRequestConfig) =>
      new Uint8Array(await send<ArrayBuffer>('GET', path, { ...config, ...AS_BYTES, params })),
    post: <Reply>(path: string, data: unknown = {}, config?: AxiosRequestConfig) =>
      send<Reply>('POST', path, { ...config, data }),
    patch: <Reply>(path: string, data: unknown, config?: AxiosRequestConfig) =>
      send<Reply>('PATCH', path, { ...config, data }),
    delete: <Reply = void>(path: string, config?: AxiosRequestConfig) =>
      send<Reply>('DELETE', path, config),
    /** The full address of a path, for a player, a download or a socket. */
    url: (path: string) => (path.startsWith('/') ? serverUrl + path : path),
    token: readToken,
    authHeaders: () => bearer(readToken()),
    onServerTime: (listener: ApiEvents['serverTime']) => events.on('serverTime', listener),
    onRefusal: (listener: ApiEvents['refusal']) => events.on('refusal', listener),
  }
}

const bearer = (token?: string): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {}

const transportFailure = (axiosCode?: string) =>
  axiosCode === 'ECONNABORTED' || axiosCode === 'ETIMEDOUT'
    ? new ApiFailure('timeout', t('The server took too long to answer. Try again.'))
    : new ApiFailure('unreachable', t(OFFLINE_MESSAGE))

function replyFailure({ status, data }: AxiosResponse<unknown>, ours: boolean) {
  const reply = ours ? ErrorReply.safeParse(data).data : undefined
  if (reply) {
    const { code, message, ...details } = reply
    return new ApiFailure(status < 500 ? 'refused' : 'server', message, status, code, details)
  }
  // 511 is how a well-behaved Wi-Fi sign-in page answers.
  if (ours || (status >= 500 && status !== 511)) {
    return new ApiFailure('server', t('The server has a problem. Try again in a moment.'), status)
  }
  return new ApiFailure(
    'intercepted',
    t('You are offline. This Wi-Fi may need you to sign in.'),
    status,
  )
}
