import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import type { Background } from './background.types'

/** The system remembers this name, so it never changes. */
const TASK = 'send-and-fetch'

export const background: Background = {
  runNowAndThen(task) {
    defineTask(TASK, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    )
    // In minutes, and the least that Android takes. iOS chooses its own times, often overnight.
    return registerTaskAsync(TASK, { minimumInterval: 15 })
  },
  // The task above already waits for a connection.
  sendWhenOnline: async () => undefined,
}
