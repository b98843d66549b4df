import { LibraryPage, LibraryQuery } from '@hybrid-school/core'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { libraryItems } from '../../policy/items'
import { searchItems } from './search'

export const libraryRoutes: Routes = async (app) => {
  app.get(
    '/library',
    {
      config: { access: STAFF },
      schema: { querystring: LibraryQuery, response: { 200: LibraryPage } },
    },
    ({ scope, query }) => searchItems(libraryItems(scope), query),
  )
}
