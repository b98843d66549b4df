import { t } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { followUpPages } from '../../../api/analytics'
import { QueryView, Row } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { TYPE_LOOKS } from '../../library/itemLabels'
import { Remark, Section, ShortList } from '../parts'
import { useLive } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'
import { describeSending, Effect, FollowUpSheet } from './FollowUpSheet'

interface FollowUpsProps {
  view: ViewParams
  topic?: string
  /** Draws nothing unless some was sent. */
  onlyIfAny?: boolean
}

/** Remedial work that was sent, and whether it helped. */
export function FollowUps({ view, topic, onlyIfAny }: FollowUpsProps) {
  const query = useInfiniteQuery({
    ...followUpPages(useApi(), { ...selectionOf(view), topic }),
    ...useLive(),
  })
  const items = query.data?.pages.flatMap((page) => page.items) ?? []
  const [openId, setOpenId] = useState<string>()
  const opened = items.find(({ assignmentId }) => assignmentId === openId)
  if (onlyIfAny && items.length === 0) return null
  return (
    <Section title={t('Did the help work?')}>
      <QueryView query={query}>
        {() =>
          items.length === 0 ? (
            <Remark>
              {t(
                'Once you assign remedial work, this shows who finished it and the topic average before and after.',
              )}
            </Remark>
          ) : (
            <ShortList
              items={items}
              moreLabel={t('Show more remedial work')}
              first={3}
              pages={query}
            >
              {(work) => (
                <Row
                  key={work.assignmentId}
                  icon={TYPE_LOOKS[work.itemType].icon}
                  title={work.title}
                  detail={describeSending(work)}
                  onPress={() => setOpenId(work.assignmentId)}
                >
                  <Effect work={work} />
                </Row>
              )}
            </ShortList>
          )
        }
      </QueryView>
      {opened && <FollowUpSheet work={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  )
}
