import { setImmediate } from 'node:timers/promises'
import { chunks, type Role } from '@hybrid-school/core'
import type {
  DeleteQueryBuilder,
  DeleteResult,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely'
import { noteStudentWrite } from '../pace'
import type { Services } from '../services'
import type { Queries, WriteLock } from './database'
import { type GiveWay, writeGivingWay } from './longWrites'
import { onceReady } from './notReady'
import { WAIT_FOR_SENT } from './sendingAhead'
import type { NetworkTable, Tables } from './tables'

export type NewRow<Table extends NetworkTable> = Omit<Insertable<Tables[Table]>, 'networkId'>

/** A few milliseconds' work, and far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_PART = 200

/**
 * The way to one network's rows: every query it starts is already limited to that network.
 * Background work holds one of these; a request holds a `Scope`, which also knows its caller.
 */
export class NetworkScope {
  private queries: Queries
  private whenCommitted: (() => void)[] | null = null
  private nextSlice?: GiveWay

  constructor(
    readonly services: Services,
    readonly networkId: string,
    /** Whose doing its changes are, for the record. */
    readonly actorId: string | null = null,
  ) {
    this.queries = services.database.queries
  }

  now() {
    return this.services.now()
  }

  // Kysely cannot type a query on a table that is a type parameter, so each is built as if on
  // `users`, which has the `networkId` that every NetworkTable has.

  from<Table extends NetworkTable>(table: Table) {
    const name = table as 'users'
    const query = this.queries.selectFrom(name).where(`${name}.networkId`, '=', this.networkId)
    return query as unknown as SelectQueryBuilder<Tables, Table, object>
  }

  update<Table extends NetworkTable>(table: Table) {
    const name = table as 'users'
    const query = this.queries.updateTable(name).where(`${name}.networkId`, '=', this.networkId)
    return query as unknown as UpdateQueryBuilder<Tables, Table, Table, UpdateResult>
  }

  deleteFrom<Table extends NetworkTable>(table: Table) {
    const name = table as 'users'
    const query = this.queries.deleteFrom(name).where(`${name}.networkId`, '=', this.networkId)
    return query as unknown as DeleteQueryBuilder<Tables, Table, DeleteResult>
  }

  insert<Table extends NetworkTable>(table: Table, ...rows: NewRow<Table>[]) {
    const values = rows.map((row) => ({ ...row, networkId: this.networkId }))
    const query = this.queries.insertInto(table as 'users').values(values as never)
    return query as unknown as InsertQueryBuilder<Tables, Table, InsertResult>
  }

  /** Inserts any number of rows, none included. */
  async insertAll<Table extends NetworkTable>(table: Table, rows: NewRow<Table>[]) {
    for await (const some of this.inParts(rows)) await this.insert(table, ...some).execute()
  }

  /**
   * Lets other requests through, except in a plain `write`. A `writeLong` may commit here, and a
   * query that it built before can then no longer be run.
   */
  async giveWay() {
    if (this.nextSlice) this.queries = await this.nextSlice()
    else if (!this.isWriting) await setImmediate()
  }

  /** A list in parts that suit one query each, giving way between them. */
  async *inParts<Row>(rows: Row[], size = ROWS_PER_PART) {
    for (const [place, some] of chunks(rows, size).entries()) {
      if (place > 0) await this.giveWay()
      yield some
    }
  }

  /** For tables that belong to no network, and checks that must look across all of them. */
  get acrossNetworks() {
    return this.queries
  }

  get isWriting() {
    return this.whenCommitted !== null
  }

  /**
   * Runs `work` atomically, joining the write in progress if there is one. `work` must use only the
   * scope that it is given, and wait on nothing but the database: other writes queue behind it. It
   * runs again after `NotReady`.
   */
  async write<Result>(work: (scope: this) => Promise<Result>): Promise<Result> {
    if (this.whenCommitted) return work(this)
    let whenCommitted: (() => void)[] = []
    const result = await onceReady(() =>
      this.services.database.write(this.lock(), (queries) =>
        work(this.copyWith({ queries, whenCommitted: (whenCommitted = []) })),
      ),
    )
    for (const step of whenCommitted) step()
    return result
  }

  /**
   * As `write`, for a request that can name thousands of rows. While its lists fit one part each it
   * is just as atomic; past that it commits as it goes, so check all before changing anything.
   */
  async writeLong<Result>(work: (scope: this) => Promise<Result>): Promise<Result> {
    if (this.whenCommitted) return work(this)
    const whenCommitted: (() => void)[] = []
    const takeSteps = () => whenCommitted.splice(0).forEach((step) => step())
    return writeGivingWay(
      this.services.database,
      this.lock(),
      (queries, nextSlice) => work(this.copyWith({ queries, whenCommitted, nextSlice })),
      takeSteps,
    )
  }

  /** Throws if any statement of this write has failed, for a caller that must know which step did. */
  async confirmWritten() {
    if (this.services.database.engine === 'postgres') await this.queries.executeQuery(WAIT_FOR_SENT)
  }

  /** Puts off a side effect until the write in progress is on disk, and drops it if that fails. */
  afterCommit(step: () => void) {
    if (this.whenCommitted) this.whenCommitted.push(step)
    else step()
  }

  protected lock(): WriteLock {
    return { realm: this.networkId }
  }

  /** An object that inherited from this one would cost V8 a new class for each write. */
  private copyWith(fields: object): this {
    return Object.assign(Object.create(Object.getPrototypeOf(this)), this, fields)
  }
}

export interface Caller {
  id: string
  networkId: string
  schoolId: string | null
  role: Role
}

export class Scope extends NetworkScope {
  constructor(
    services: Services,
    readonly user: Caller,
    /** The request's header, as it came: it is read only when there is something to word. */
    readonly acceptLanguage?: string,
    /** What the calling app can show of a question; undefined if it is not our app. */
    readonly appShows?: string[],
  ) {
    super(services, user.networkId, user.id)
  }

  override write<Result>(work: (scope: this) => Promise<Result>) {
    if (this.user.role === 'student') noteStudentWrite()
    return super.write(work)
  }

  protected override lock(): WriteLock {
    const studentId = this.user.role === 'student' ? this.user.id : undefined
    return { realm: this.networkId, studentId }
  }
}
