// Not a test: `stored/record/main.ts` runs it under Jest, which is where the phone app runs.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { screen, waitFor } from '@testing-library/react-native'
import { apiCaller } from '../../../server/src/testing/apiCaller'
import { typeInEditor } from '../components/richText/testing/editor'
import { setPin } from '../stores/accounts'
import { navigate, renderApp, startStandIn } from '.'
import { readPhoneStorage } from './phoneStorage'
import { press } from './user'

jest.mock('../components/media/VideoBlock', () => ({ VideoBlock: () => null }))

const settle = () => new Promise((resolve) => setTimeout(resolve, 3000))

test('download, work offline, and save what the phone then holds', async () => {
  const folder = process.env.RECORD_IN!
  const { people, ids } = JSON.parse(readFileSync(join(folder, 'cast.json'), 'utf8'))
  const dataDir = join(folder, 'server')
  const server = await startStandIn({ inMemory: false, settings: { dataDir } })
  const { token } = people.phone
  const account = await renderApp({ token, ...apiCaller(server.app, token) })
  await waitFor(() => expect(screen.getAllByText('Downloaded')).toHaveLength(3))
  await settle()
  await server.goOffline()

  await navigate('ClassPlayer', { classId: ids.lesson })
  await press('Next')
  await press('Next')
  await press('6/8', 'radio')
  await press('Go back')
  await navigate('TestRunner', { testId: ids.takeHome })
  await press('Start test')
  await press('3/4', 'radio')
  await press('Next')
  await typeInEditor('<p>It needs sunlight</p>')
  await press('Submit')
  await press('Submit answers')
  await press('Close')
  await navigate('TestRunner', { testId: ids.unfinished })
  await press('Start test')
  await press('3/8', 'radio')
  await press('Go back')
  await navigate('Tabs', { screen: 'Offline' })
  await screen.findByText('3 things waiting to send')
  await setPin(account.key, '2468')
  await settle()
  writeFileSync(join(folder, 'phone.json'), JSON.stringify(await readPhoneStorage()))
}, 300_000)
