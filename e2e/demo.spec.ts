import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { ApiUser, DEMO, expect, expectAccessible, ServerProcess, test } from './support'

const STUDENT = 'amara.okafor@tworivers.example'
const TEACHER = 'grace.mensah@tworivers.example'

const titles = (items) => items.map(({ title }) => title)

test('the real server has no one-tap sign-in', async ({ school, page, request }) => {
  expect((await request.get('/demo/accounts')).status()).toBe(404)
  const signIn = await request.post('/demo/sign-in', { data: { email: school.admin.email } })
  expect(signIn.status()).toBe(404)
  await page.goto('/')
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Teacher:/ })).toHaveCount(0)
})

test.describe('the demo, on its first start', () => {
  // Nothing listens on these, so the demo would fail if it used either.
  const env = { DATABASE_URL: 'postgres://127.0.0.1:1/real', SMTP_URL: 'smtp://127.0.0.1:1' }
  test.use({ serverOptions: { command: 'demo', env } })

  test('signs a student in with one tap, and keeps her work over a restart', async ({
    server,
    page,
  }) => {
    await page.goto('/')
    await expect(page.getByText(/sample/i).first()).toBeVisible()
    await expectAccessible(page)
    await page.getByRole('button', { name: 'Student: Amara Okafor' }).click()
    await expect(page.getByText('Fractions, step by step').first()).toBeVisible()

    const student = await ApiUser.signIn(server, STUDENT)
    const { todo } = await student.get('/home')
    const lesson = todo.find(({ title }) => title === 'Commas that change the meaning')
    await student.post('/progress', { classId: lesson.itemId, completedBlockIds: lesson.partIds })
    await server.restart()
    expect(titles((await student.get('/home')).done)).toContain(lesson.title)
    expect(readdirSync(server.dataDir)).toEqual(['demo'])
  })
})

test.describe('the demo', () => {
  test.use({ serverOptions: DEMO })

  test('has something for every screen to show', async ({ server }) => {
    const home = await (await ApiUser.signIn(server, STUDENT)).get('/home')
    expect(titles(home.todo)).toEqual([
      'How plants make food',
      'Adding fractions',
      'Fractions in everyday life',
      'Shapes speed round',
      'Commas that change the meaning',
    ])
    expect(Date.parse(home.todo[0].dueAt)).toBeLessThan(Date.now())
    expect(titles(home.recommended)).toEqual(['Fractions, step by step'])

    const teacher = await ApiUser.signIn(server, TEACHER)
    const lesson = await teacher.get(`/classes/${home.todo[1].itemId}`)
    expect(new Set(lesson.blocks.map(({ type }) => type))).toEqual(
      new Set(['video', 'text', 'question', 'file']),
    )

    const group = (await teacher.get('/groups')).items.find(({ name }) => name === '6A')
    const analytics = await teacher.get(`/analytics/group/${group.id}`)
    expect(analytics.topics[0].topic).toBe('Fractions')
    expect(analytics.trend.length).toBeGreaterThanOrEqual(4)
    expect(analytics.waitingEssays).toBeGreaterThan(0)

    const suspects = []
    for (const { id, title } of (await teacher.get('/tests')).items) {
      const { questions } = await teacher.get(`/tests/${id}/analysis`)
      suspects.push(...questions.filter(({ suspectKey }) => suspectKey).map(() => title))
    }
    expect(suspects).toEqual(['Money and measures'])
  })
})

test.describe('the demo’s folder', () => {
  let demo
  test.beforeEach(async () => void (demo = await ServerProcess.create({ command: 'demo' })))
  test.afterEach(() => demo.dispose())

  test('is made afresh after a first start that was killed', async () => {
    const interrupted = demo.start().catch(() => 'killed')
    const halfMade = join(demo.dataDir, 'demo.unfinished-sample/hybrid-school.sqlite-wal')
    await expect.poll(() => existsSync(halfMade), { intervals: [10] }).toBe(true)
    await demo.stop('SIGKILL')
    expect(await interrupted).toBe('killed')

    await demo.start()
    const student = await ApiUser.signIn(demo, STUDENT)
    expect((await student.get('/home')).recommended).toHaveLength(1)
  })

  test('is never one that holds other data', async () => {
    const folder = join(demo.dataDir, 'demo')
    mkdirSync(folder, { recursive: true })
    writeFileSync(join(folder, 'hybrid-school.sqlite'), 'a real network')
    await expect(demo.cli('demo')).rejects.toThrow("holds files that are not the demo's")
    expect(readdirSync(folder)).toEqual(['hybrid-school.sqlite'])
  })
})
