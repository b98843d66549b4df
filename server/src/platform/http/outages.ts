import { phrase } from '@hybrid-school/core'
import { ApiError } from './apiError'

/** SQLite reports a quota or a limit on file size as a failed write, and PostgreSQL's is 53100. */
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/

const NETWORK_FAULT =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/
/** Locked by another program, stopping, starting, out of connections, or tired of waiting for us. */
const DATABASE_AWAY = /^(SQLITE_BUSY\w*|57P0[123]|53300|25P03|0800[0-6])$/
/** The errors of the PostgreSQL client itself have no code, nor has the S3 client's for silence. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)|socket timed out/

/** Why a command could not write, in the operator's words; undefined for any other fault. */
export const explainFullDisk = ({ code = '' }: { code?: string }) =>
  NO_ROOM.test(code)
    ? // eslint-disable-next-line lingui/no-unlocalized-strings -- the command prints it
      `The disk is full, or a quota is used up (${code}). Make room, then try again.`
    : undefined

export const diskFull = () =>
  new ApiError(
    'storage_full',
    phrase(
      "The server's disk is full or cannot be written to, so this was not saved. Tell your administrator.",
    ),
  )

/** A failure of something that the server depends on, which passes without the request changing. */
export function asOutage(code: string, message: string) {
  if (NO_ROOM.test(code)) return diskFull()
  if (NETWORK_FAULT.test(code) || DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return new ApiError(
      'unavailable',
      phrase('The server cannot reach its database or file store just now. Try again in a moment.'),
    )
  }
}
