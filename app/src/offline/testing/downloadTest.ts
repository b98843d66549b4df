import type { Test } from '@hybrid-school/core'
import { testRef } from '../records'
import type { Phone } from './phone'

/** What a download does on the school's Wi-Fi: reads the test, and tells the server. */
export async function downloadTest(
  phone: Phone,
  student: { get(path: string): Promise<Test> },
  testId: string,
) {
  const test = await student.get(`/tests/${testId}`)
  await phone.work.recordDownload(testRef(test), true)
  await phone.idle()
  return test
}
