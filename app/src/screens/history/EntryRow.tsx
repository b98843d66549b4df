import type { AuditEntry } from '@hybrid-school/core'
import { Row, Text } from '../../components/ui'
import { changeOf, sentenceOf, timeOf } from './sentences'

export function EntryRow({ entry }: { entry: AuditEntry }) {
  const change = changeOf(entry)
  return (
    <Row title={sentenceOf(entry)} detail={timeOf(entry.at)}>
      {!!change && <Text>{change}</Text>}
    </Row>
  )
}
