import { MINUTE_MS } from '@hybrid-school/core'
import { onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { createStore } from 'zustand/vanilla'
import { useMobileData } from '../../api/connectivity'
import { keyValues } from '../../platform/keyValues'
import { otherTabs } from '../../platform/otherTabs'
import { useDevice, type Account } from '../../stores/accounts'
import { startSession, type AccountSession } from '../../stores/accountSession'
import { Clock } from '../clock'
import type { Connection } from '../downloads/status'
import { unsentItemIds } from '../queue'
import { closeAccount } from './leaving'
import { inBackground, StudentEngine } from './studentEngine'

const DEADLINE_CHECK_MS = 5_000
const FETCH_EVERY_MS = 5 * MINUTE_MS
/** Coming to the front and regaining the connection often happen together. */
const JUST_FETCHED_MS = 2_000

interface AccountParts {
  session: AccountSession
  student?: StudentEngine
}

interface Running extends AccountParts {
  needsSignIn: boolean
  stop(): void
}

export interface DeviceStatus {
  /** By account: how many classes and tests have work that the server has not confirmed. */
  unsent: Record<string, number>
  downloading: boolean
}

/** A change of role starts an account afresh. */
export const runningId = ({ key, membership }: Account) => `${key} ${membership.role}`

function connectionOf({ needsSignIn }: Running): Connection {
  if (needsSignIn) return 'signInExpired'
  if (!onlineManager.isOnline()) return 'offline'
  return useMobileData.getState() ? 'mobileData' : 'wifi'
}

const every = (ms: number, task: () => void) => {
  const timer = setInterval(task, ms)
  return () => clearInterval(timer)
}

/**
 * Sends and fetches for every student on the device, whichever account is open, or none. Staff have
 * nothing to send, so theirs runs only while it is open.
 */
class DeviceEngine {
  readonly status = createStore<DeviceStatus>(() => ({ unsent: {}, downloading: false }))
  private readonly running = new Map<string, Running>()
  private clock: Clock | undefined
  private holders = 0
  private stops: (() => void)[] = []

  get students() {
    return [...this.running.values()].flatMap(({ student }) => student ?? [])
  }

  /** Runs until all who hold it have let go. The screens and the background task share the one engine. */
  hold(): () => void {
    if (this.holders++ === 0) this.start()
    return () => {
      if (--this.holders === 0) this.stop()
    }
  }

  partsOf(account: Account): AccountParts {
    return this.running.get(runningId(account)) ?? this.add(account)
  }

  /** Sends everyone's work, and fetches each Home that is older than `freshForMs`. Never rejects. */
  async catchUp(freshForMs = JUST_FETCHED_MS) {
    await Promise.all(this.students.map((student) => student.catchUp(freshForMs)))
  }

  private start() {
    const forEach = (task: (student: StudentEngine) => Promise<unknown>) => () =>
      this.students.forEach((student) => void inBackground(task(student)))
    const reconnect = () => {
      for (const each of this.running.values()) each.student?.setConnection(connectionOf(each))
      if (onlineManager.isOnline()) void this.catchUp(0)
    }
    const appState = AppState.addEventListener('change', (state) => {
      this.clock?.setInFront(state === 'active')
      if (state === 'active') void this.catchUp()
      else forEach(({ work }) => work.catchUp())()
    })
    this.stops = [
      () => appState.remove(),
      useDevice.subscribe(() => this.followAccounts()),
      onlineManager.subscribe(reconnect),
      useMobileData.subscribe(reconnect),
      otherTabs.onStorageChange(forEach(({ work }) => work.records.reload())),
      every(
        DEADLINE_CHECK_MS,
        forEach(({ work }) => work.submitOverdueTests()),
      ),
      every(FETCH_EVERY_MS, () => {
        if (AppState.currentState === 'active') void this.catchUp(MINUTE_MS)
      }),
    ]
    this.followAccounts()
  }

  private stop() {
    this.stops.forEach((stop) => stop())
    this.running.forEach(({ stop }) => stop())
    this.running.clear()
    this.clock = undefined
    this.report()
  }

  private followAccounts() {
    const { accounts, activeKey } = useDevice.getState()
    const wanted = accounts.filter(
      ({ key, membership }) => membership.role === 'student' || key === activeKey,
    )
    for (const [id, { stop }] of this.running) {
      if (wanted.some((account) => runningId(account) === id)) continue
      stop()
      this.running.delete(id)
    }
    for (const account of wanted) {
      const running = this.running.get(runningId(account)) ?? this.add(account)
      if (running.needsSignIn === account.needsSignIn) continue
      running.needsSignIn = account.needsSignIn
      running.student?.setConnection(connectionOf(running))
      if (!account.needsSignIn) void running.student?.catchUp()
    }
    this.report()
  }

  private add(account: Account): Running {
    const session = startSession(account, () => void inBackground(closeAccount(account.key)))
    this.clock ??= new Clock(keyValues, {
      wall: () => Date.now(),
      monotonic: () => performance.now(),
    })
    this.clock.setInFront(AppState.currentState === 'active')
    const student =
      account.membership.role === 'student' ? new StudentEngine(session, this.clock) : undefined
    const stops = [
      session.end,
      ...(student
        ? [
            () => student.stop(),
            student.work.records.state.subscribe(() => this.report()),
            student.downloader.activity.subscribe(() => this.report()),
          ]
        : []),
    ]
    const { needsSignIn } = account
    const running = { session, student, needsSignIn, stop: () => stops.forEach((stop) => stop()) }
    this.running.set(runningId(account), running)
    student?.setConnection(connectionOf(running))
    void student?.catchUp()
    return running
  }

  private report() {
    const { students } = this
    this.status.setState({
      unsent: Object.fromEntries(
        students.map(({ session, work }) => [
          session.key,
          unsentItemIds(work.records.state.getState()).size,
        ]),
      ),
      downloading: students.some(({ downloader }) => downloader.activity.getState().activeId),
    })
  }
}

export const deviceEngine = new DeviceEngine()
