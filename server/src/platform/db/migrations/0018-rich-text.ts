import { idOf, text, type Migration } from '../migration'

export const richText: Migration = async (schema) => {
  await schema.table('formulae', { id: text, networkId: idOf('networks'), drawn: text }, [
    'networkId',
    'id',
  ])
  await schema.queries.schema.alterTable('mediaLinks').renameColumn('classId', 'itemId').execute()
  await schema.addColumn('mediaLinks', 'shownIn', text, 'content')
}
