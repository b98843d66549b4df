import { HOUR_MS, MINUTE_MS } from '@hybrid-school/core'
import { onlineManager } from '@tanstack/react-query'
import { AppState, Platform } from 'react-native'
import { createStore } from 'zustand/vanilla'
import { useMobileData } from '../../api/connectivity'
import { background } from '../../platform/background'
import { keyValues } from '../../platform/keyValues'
import { otherTabs } from '../../platform/otherTabs'
import { useDevice, type Account } from '../../stores/accounts'
import { startSession, type AccountSession } from '../../stores/accountSession'
import { endSignIns } from '../../stores/endedSignIns'
import { Clock } from '../clock'
import type { Connection } from '../downloads/status'
import { MarkQueue } from '../markQueue'
import { unsentItemIds } from '../queue'
import { wipeErased, wipeErasedLeavers } from './erasure'
import { closeAccount } from './leaving'
import { lookForRestore } from './lookForRestore'
import { inBackground, isOutOfSight, StudentEngine } from './studentEngine'
import { WaitingWork } from './waitingWork'

const DEADLINE_CHECK_MS = 5_000
const FETCH_EVERY_MS = 5 * MINUTE_MS
/** The system may offer a turn every 15 minutes, often on paid data. */
const BACKGROUND_FETCH_EVERY_MS = 4 * HOUR_MS
/** Coming to the front and regaining the connection often happen together. */
const JUST_FETCHED_MS = 2_000

interface AccountParts {
  session: AccountSession
  student?: StudentEngine
  marks?: MarkQueue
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

const freshFor = (inFrontMs: number) => (isOutOfSight() ? BACKGROUND_FETCH_EVERY_MS : inFrontMs)

const every = (ms: number, task: () => void) => {
  const timer = setInterval(task, ms)
  return () => clearInterval(timer)
}

/**
 * Sends and fetches for every student on the device, whichever account is open, or none. Staff's
 * part, which sends their marks, runs only while it is open.
 */
class DeviceEngine {
  readonly status = createStore<DeviceStatus>(() => ({ unsent: {}, downloading: false }))
  private readonly running = new Map<string, Running>()
  private clock: Clock | undefined
  private waitingWork = new WaitingWork()
  private holders = 0
  private stops: (() => void)[] = []

  get isRunning() {
    return this.holders > 0
  }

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
    await Promise.all([
      ...this.students.map((student) => student.catchUp(freshFor(freshForMs))),
      ...[...this.running.values()].map(({ marks }) => marks?.send()),
      this.tendDevice(),
    ])
  }

  reviewWaitingWork() {
    return inBackground(this.waitingWork.review(this.students))
  }

  /** What is asked under nobody's token. Offline, it waits for the next occasion. */
  private tendDevice() {
    return Promise.all([
      inBackground(endSignIns()),
      wipeErasedLeavers().catch(() => undefined),
      lookForRestore(isOutOfSight() ? [] : this.students).catch(() => undefined),
    ])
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
      else forEach(({ work }) => work.catchUp({ onlySending: true }))()
      const isWaiting = Object.values(this.status.getState().unsent).some((count) => count > 0)
      if (state === 'background' && isWaiting) void inBackground(background.sendWhenOnline())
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
      every(FETCH_EVERY_MS, () => void this.catchUp(MINUTE_MS)),
    ]
    this.followAccounts()
    void this.tendDevice()
  }

  private stop() {
    this.stops.forEach((stop) => stop())
    this.running.forEach(({ stop }) => stop())
    this.running.clear()
    this.clock = undefined
    this.waitingWork = new WaitingWork()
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
      if (!account.needsSignIn) void running.student?.catchUp(0)
    }
    this.report()
    void this.reviewWaitingWork()
  }

  private add(account: Account): Running {
    const session = startSession(account, {
      onClosed: () => void inBackground(closeAccount(account.key)),
      onErased: () => void inBackground(wipeErased(account.key)),
    })
    this.clock ??= new Clock(keyValues, {
      wall: () => Date.now(),
      monotonic: () => performance.now(),
      sleepsInFront: Platform.OS === 'web',
      isRacing: (until) => this.students.some(({ work }) => work.isRacing(until)),
    })
    this.clock.setInFront(AppState.currentState === 'active')
    const student =
      account.membership.role === 'student'
        ? new StudentEngine(session, this.clock, () => this.makeRoom())
        : undefined
    const marks = student ? undefined : new MarkQueue(session)
    const stops = [
      session.end,
      () => marks?.stop(),
      ...(student
        ? [
            () => student.stop(),
            student.work.records.state.subscribe(() => this.report()),
            student.work.sender.status.subscribe(() => void this.reviewWaitingWork()),
            student.downloader.activity.subscribe(() => this.report()),
          ]
        : []),
    ]
    const { needsSignIn } = account
    const running = {
      session,
      student,
      marks,
      needsSignIn,
      stop: () => stops.forEach((stop) => stop()),
    }
    this.running.set(runningId(account), running)
    student?.setConnection(connectionOf(running))
    void student?.catchUp(freshFor(0))
    void marks?.send()
    return running
  }

  /** Removes one download that its student can spare: what has left Home first, and the largest. */
  private async makeRoom() {
    const [spare] = this.students
      .flatMap((student) => student.spareDownloads().map((download) => ({ ...download, student })))
      .filter(({ bytes }) => bytes > 0)
      .sort((a, b) => Number(b.unlisted) - Number(a.unlisted) || b.bytes - a.bytes)
    await spare?.student.downloader.remove(spare.target.itemId)
    return !!spare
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
