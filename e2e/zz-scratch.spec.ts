import { demoIds, enterDemo, goTo } from '../scripts/lib/demo-tour'
import { test } from './support'
test.use({ serverOptions: { command: 'demo' } })
test('shots', async ({ server, browser }) => {
  test.setTimeout(280_000)
  const ids = await demoIds(server)
  const topic = `results/group/${ids.group}/topic?topic=Fractions`
  const stops = {
    teacher: {
      dash: { path: 'dashboard', shows: 'Worth a look' },
      analytics: { path: 'analytics', shows: 'Average score per topic' },
      practice: { path: 'analytics', shows: 'The questions and answers', press: [/practised/] },
      topic: { path: topic, shows: 'Commonest mistakes' },
      answers: { path: topic, shows: 'Tap one for', press: ['All answers'] },
      sheet: { path: topic, shows: 'Who gave it', press: [/who answered/] },
      show: { path: topic, shows: 'What did we answer', press: ['Show to the class'] },
    },
    student: {
      results: { path: 'results', shows: 'Learn from' },
      own: { path: 'results', shows: 'Your mistakes', press: [/to go over/] },
    },
    admin: { cmp: { path: 'analytics', shows: 'Commonest mistakes', press: [/^Fractions/] } },
  }
  for (const [role, list] of Object.entries(stops)) {
    const page = await browser.newPage({ viewport: { width: 390, height: 1500 } })
    page.setDefaultTimeout(20_000)
    page.on('pageerror', (e) => console.log('ERR', e))
    await enterDemo(page, server, role)
    for (const [name, stop] of Object.entries(list)) {
      await page.setViewportSize({ width: 390, height: 1500 })
      await goTo(page, server, stop).catch((e) => console.log(name, e.message.slice(0, 200)))
      if (name === 'show')
        await page
          .getByRole('button', { name: 'Show it anyway' })
          .click({ timeout: 1500 })
          .catch(() => {})
      await page.waitForTimeout(500)
      await page.screenshot({ path: `/tmp/mistakes-shots/${name}-390.png` })
      if (role === 'student') continue
      await page.setViewportSize({ width: 1280, height: 1100 })
      await page.waitForTimeout(700)
      await page.screenshot({ path: `/tmp/mistakes-shots/${name}-1280.png` })
    }
    await page.close()
  }
})
