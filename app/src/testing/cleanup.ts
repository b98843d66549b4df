const pending: (() => unknown)[] = []

export const afterThisTest = (task: () => unknown) => void pending.push(task)

export async function cleanUpTest() {
  for (const task of pending.splice(0).reverse()) await task()
}
