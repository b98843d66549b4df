import { simulateRemovals } from './testing/removals'
import { simulateSchoolYears } from './testing/schoolYears'
import { simulateMonth } from './testing/simulation'

// For a long run: SIMULATION_SEEDS=1000 npm run test:app -- src/offline/simulation
const FIRST = Number(process.env.SIMULATION_FIRST_SEED ?? 1)
const seeds = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 3) }, (_, n) => FIRST + n)

test.each(seeds)(
  '25 accounts, some on shared phones, over 30 days of lost requests, lost replies, kills and a teacher’s slips lose nothing and count nothing twice (seed %i)',
  simulateMonth,
)

test.each(seeds.filter((_, place) => place % 3 === 0))(
  'over two school years of moves, hand-overs and retakes, waiting work has a teacher, own work opens and finished terms stand (seed %i)',
  async (seed) => {
    const seen = await simulateSchoolYears(seed)
    // Other seeds may happen to leave a check with nothing to check.
    if (seed === 1) expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([])
  },
)

test.each(seeds)(
  'over two phones and two restores, removed progress stays removed and unsent work still counts (seed %i)',
  simulateRemovals,
)
