import { phrase, usernameKey, type Phrase, type User } from '@hybrid-school/core'
import { usernameTaken } from '../users'
import type { Entry } from './entries'
import { keyOf } from './snapshot'
import type { Field } from './vocabulary'

export type Fields = Omit<User, 'id' | 'authId' | 'networkId'>
export type Refusal = [field: Field, message: Phrase]

/** Someone in the roster, or in the rows so far, as they stand after those rows. */
export interface Person extends Fields {
  id: string
  /** As they are stored, unless they are new. */
  before?: User
  /** The row that first named them. */
  firstRow?: number
  /** The groups that they are in. */
  groupIds: Set<string>
  /** Those of them that the file lists. */
  listedIn: Set<string>
  outcome?: 'created' | 'updated' | 'unchanged'
}

const numberKey = (schoolId: string | null, username: string) =>
  `${schoolId} ${usernameKey(username)}`

/** Finds the person whom a row means: by their address, or else by their number in their school. */
export class People {
  readonly all = new Set<Person>()
  private readonly byEmail = new Map<string, Person>()
  private readonly byNumber = new Map<string, Person>()

  /** Call again when their address, number or school has changed. */
  file(person: Person) {
    this.all.add(person)
    if (person.email) this.byEmail.set(person.email, person)
    if (person.username) this.byNumber.set(numberKey(person.schoolId, person.username), person)
  }

  withNumber(schoolId: string | null, username: string) {
    const key = numberKey(schoolId, username)
    const person = this.byNumber.get(key)
    return person?.username && numberKey(person.schoolId, person.username) === key
      ? person
      : undefined
  }

  /** `schoolIds` are the schools that the row could mean. */
  find({ email, username, role }: Entry, schoolIds: string[]) {
    const addressee = email ? this.byEmail.get(email) : undefined
    if (addressee || !username || (role && role !== 'student')) return addressee
    const [holder, another] = schoolIds.flatMap((id) => this.withNumber(id, username) ?? [])
    // A row gives an address to a student who has none. It never takes one's place.
    return another || (email && holder?.email) ? undefined : holder
  }

  /** Whether someone else has the number that a row would give. */
  clash(person: Person | undefined, { schoolId, username }: Fields, { row }: Entry) {
    const holder = username ? this.withNumber(schoolId, username) : undefined
    if (!holder || holder === person) return undefined
    return [row.usernameField, usernameTaken(holder.displayName)] satisfies Refusal
  }
}

/** A person's later rows may add groups. They must say nothing else that their first did not. */
export function disagreement(person: Person, fields: Fields, { row }: Entry): Refusal | undefined {
  const differences: [Field, boolean][] = [
    [
      row.get('name') ? 'name' : 'firstName',
      keyOf(fields.displayName) !== keyOf(person.displayName),
    ],
    ['role', fields.role !== person.role],
    ['school', fields.schoolId !== person.schoolId],
    [row.get('active') ? 'active' : 'suspended', fields.active !== person.active],
    [row.addressField, fields.email !== person.email],
    [row.usernameField, fields.username !== person.username],
  ]
  const [field] = differences.find(([, differs]) => differs) ?? []
  if (!field) return undefined
  const advice = phrase(
    'Row {firstRow} has this address or number too, and differs in "{heading}", so this row was left out.',
    { firstRow: person.firstRow!, heading: row.cell(field).heading },
  )
  return [row.handleField, advice]
}
