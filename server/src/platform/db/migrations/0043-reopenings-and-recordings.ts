import { integer, nullable, text, type Migration } from '../migration'

export const reopeningsAndRecordings: Migration = async (schema) => {
  await schema.addColumn('attempts', 'firstFinishedAt', nullable(integer))
  await schema.addColumn('liveRecordings', 'teacherId', nullable(text))
}
