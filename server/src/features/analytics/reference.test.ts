import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { chunks } from '@hybrid-school/core'
import { parse } from 'csv-parse/sync'
import { expect, test } from 'vitest'
import { singleChoice } from '../../testing/content'
import { startSitting } from '../attempts/testing/sitting'

const folder = process.env.REFERENCE_DATA
const OPTIONS = ['1', '2', '3', '4', '5']
const BLANK = 8

const read = (name: string) =>
  parse<Record<string, number>>(readFileSync(join(folder!, 'sat12', `sat12_${name}.csv`)), {
    columns: true,
    cast: true,
  })

/** The figures were published to three decimals. */
const expectAsPublished = (ours: number, published?: number) =>
  expect(Math.abs(ours - published!)).toBeLessThanOrEqual(0.0005 + 1e-9)

test.skipIf(!folder)(
  'the 600 students of SAT12 give its published statistics, and only question 32 is doubted',
  async () => {
    const responses = read('responses')
    const questions = read('key').map(({ item, key }) => singleChoice(`${item}`, OPTIONS, key! - 1))
    const room = await startSitting({ students: responses.length, questions })
    for (const batch of chunks([...responses.entries()], 50)) {
      await Promise.all(
        batch.map(([at, row]) => {
          const picks = Object.values(row).map((pick) => (pick === BLANK ? [] : [pick - 1]))
          return room.take(room.answers(...picks), room.students[at])
        }),
      )
    }

    const analysis = await room.teacher.get(`/tests/${room.testId}/analysis`)
    expect(analysis.attempts).toBe(600)
    expectAsPublished(analysis.alpha, read('expected_overall')[0]!.alpha)
    const shares = read('expected_option_shares')
    for (const [at, published] of read('expected_items').entries()) {
      const { facility, discrimination, optionShares, suspectKey } = analysis.questions[at]
      expectAsPublished(facility, published.mean)
      expectAsPublished(discrimination, published['total.r_if_rm'])
      OPTIONS.forEach((name, option) => expectAsPublished(optionShares[option], shares[at]![name]))
      expect(suspectKey).toBe(at === 31)
    }
  },
  180_000,
)
