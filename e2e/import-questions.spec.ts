import type { Test } from '@hybrid-school/core'
import {
  moodleFile,
  moodleQuestion,
  PICTURE,
} from '../server/src/features/questionFiles/testing/samples'
import { expect, expectAccessible, test } from './support'
import { press } from './support/student'

test('from a Moodle file to a published test in a few taps, and out again', async ({
  school,
  pageFor,
}) => {
  const bank = moodleFile(
    moodleQuestion(
      'multichoice',
      '<p>Is \\(\\frac{1}{2}\\) of this teal?</p><img src="box.svg" alt="A box">',
    ),
    moodleQuestion('calculated', 'What is {a} + {b}?'),
    moodleQuestion('cloze', '<p>A cat has {2:NM:=4} legs and a {1:MC:wing~=tail}.</p>', ''),
  )
  const page = await pageFor(school.teacher)

  await press(page, 'Import questions')
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Choose files')
  await (
    await chooser
  ).setFiles([
    { name: 'Animals.xml', mimeType: 'text/xml', buffer: Buffer.from(bank) },
    { name: 'box.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(PICTURE) },
  ])
  await expect(page.getByText(/“calculated” cannot be asked here/)).toBeVisible()
  await expect(page.getByRole('button', { name: 'A box. Enlarge the picture' })).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Import 2 questions')
  await page.getByRole('checkbox', { name: '6A' }).click()
  await press(page, 'Publish')
  await expect(page.getByText('Published.', { exact: true })).toBeVisible()
  expect((await school.student.get<{ items: Test[] }>('/tests')).items).toMatchObject([
    { title: 'Animals', partCount: 2 },
  ])

  const download = page.waitForEvent('download')
  await press(page, 'More actions')
  await press(page, /^Export as Moodle XML/)
  expect((await download).suggestedFilename()).toBe('Animals.xml')
})
