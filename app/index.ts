import { catalogueSchemaIssues, chooseLocale, setLocale } from '@hybrid-school/core'
import { registerRootComponent } from 'expo'
import { App } from './src/App'
import { deviceLanguages } from './src/platform/locale'

setLocale(chooseLocale(deviceLanguages()))
catalogueSchemaIssues()
registerRootComponent(App)
