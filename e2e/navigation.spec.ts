import { expect, test } from './support'

test('each screen is announced by its heading and its title, which names nobody', async ({
  school,
  pageFor,
}) => {
  await school.publishTest({ title: 'Catching up on fractions' })
  const page = await pageFor(school.student)
  await expect(page).toHaveTitle('Home · Hybrid School')

  const row = page.getByRole('button', { name: /^Catching up on fractions/ })
  await row.press('Enter')
  await expect(page.getByRole('heading', { name: 'Catching up on fractions' })).toBeFocused()
  await expect(page).toHaveTitle('Test · Hybrid School')

  await page.goBack()
  await expect(row).toBeFocused()
  await expect(page).toHaveTitle('Home · Hybrid School')

  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page).toHaveTitle('Profile · Hybrid School')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('textbox', { name: /e-mail/i })).toBeVisible()
  await expect(page).toHaveTitle('Hybrid School')
})
