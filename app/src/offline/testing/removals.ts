import type { Class, Progress } from '@hybrid-school/core'
import { startStandIn } from '../../testing/standIn'
import { classWork, unsentProgress } from '../overlay'
import { classRef } from '../records'
import { dice, type Dice } from './dice'
import { DAY, MINUTE, Phone, type Fate } from './phone'
import { RestoringOperator } from './restoringOperator'

const DAYS = 20
const BLOCKS = 30

const shownOn = (phone: Phone, { id }: Class) => classWork(phone.records, id).completedBlockIds

const expectOnly = (standing: Set<string>, blockIds: string[] = []) =>
  expect(blockIds.filter((id) => !standing.has(id))).toEqual([])

/** Opens the class and passes a block, which it adds to `standing` unless it was shown as done. */
async function study(phone: Phone, lesson: Class, standing: Set<string>, roll: Dice) {
  const fate = roll.pick<Fate>(['requestLost', 'replyLost', 'delivered', 'delivered'])
  phone.fate = () => fate
  if (roll.next() < 0.3) await phone.launch()
  await phone.work.refresh(classRef(lesson)).catch(() => undefined)
  if (fate === 'delivered') expectOnly(standing, shownOn(phone, lesson))

  const { id } = roll.pick(lesson.blocks)
  if (!shownOn(phone, lesson).includes(id)) standing.add(id)
  await phone.work.completeBlock(lesson, id)
  if (roll.next() < 0.7) await phone.catchUp()
}

/** A student follows a class on a phone and on a spare one, and their teacher keeps removing the progress. */
export async function simulateRemovals(seed: number) {
  const roll = dice(seed)
  const server = await startStandIn()
  const { teacher, student, group, clock } = server
  const blocks = Array.from({ length: BLOCKS }, (_, n) => server.textBlock(`<p>Step ${n}</p>`))
  const lesson: Class = await server.publishClass(teacher, [group], { blocks })
  const operator = new RestoringOperator(server, dice(seed + 1e6), DAYS)
  const launch = () => new Phone(server, student, undefined, roll.next).launch()
  const phones = [await launch(), await launch()]
  const onServer = async (): Promise<Progress | undefined> =>
    (await teacher.get(`/progress?classId=${lesson.id}`)).items[0]
  /** What was done since the last removal, or was still on a phone then. */
  let standing = new Set<string>()

  for (let day = 0; day < DAYS; day++) {
    const midnight = clock.now() + DAY
    await operator.morning(day)
    for (const [place, phone] of phones.entries()) {
      clock.advance(MINUTE)
      if (place === 0 || roll.next() < 0.4) await study(phone, lesson, standing, roll)
      clock.advance(MINUTE)
      const progress = await onServer()
      expectOnly(standing, progress?.completedBlockIds)
      if (!progress || operator.willUndo(day) || roll.next() > 0.3) continue
      await teacher.delete(`/progress/${progress.id}`)
      const unsent = phones.flatMap(({ records }) => unsentProgress(records, lesson.id))
      standing = new Set(unsent.flatMap(({ completedBlockIds }) => completedBlockIds))
    }
    await operator.night(day)
    clock.set(midnight)
  }

  const inOrder = lesson.blocks.map(({ id }) => id).filter((id) => standing.has(id))
  for (const phone of phones) await phone.goOnline()
  expect((await onServer())?.completedBlockIds ?? []).toEqual(inOrder)
  for (const phone of phones) {
    await phone.work.refresh(classRef(lesson))
    expect([phone.queue, shownOn(phone, lesson)]).toEqual([[], inOrder])
  }
}
