import { readNetwork } from '../../api/connectivity'
import { loadDevice } from '../../stores/accounts'
import { applyLanguage } from '../../stores/language'
import { noticesSettled } from '../../stores/notices'
import { deviceEngine } from './deviceEngine'

/** One turn that the system has given the app, which may have no screens, or be in use. */
export async function runInBackground() {
  if (!deviceEngine.isRunning) await loadDevice()
  await applyLanguage()
  await readNetwork()
  const release = deviceEngine.hold()
  try {
    await deviceEngine.catchUp()
    await Promise.all(deviceEngine.students.map((student) => student.finish()))
    await deviceEngine.reviewWaitingWork()
    await noticesSettled()
  } finally {
    release()
  }
}
