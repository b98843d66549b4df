import { catalogueSchemaIssues } from '@hybrid-school/core'
import { registerRootComponent } from 'expo'
import { App } from './src/App'
import { runInBackground } from './src/offline/engine/backgroundRun'
import { background } from './src/platform/background'

catalogueSchemaIssues()
background.runNowAndThen(runInBackground).catch(console.warn)
registerRootComponent(App)
