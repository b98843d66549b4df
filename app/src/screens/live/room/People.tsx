import { t } from '@hybrid-school/core'
import { memo, useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Badge, IconButton, Inline, LONG_LIST, Row } from '../../../components/ui'
import { space } from '../../../theme'
import { listParticipants, type Room } from './roomModel'

interface PeopleProps {
  participants: Room['participants']
  ownId: string
  /** Given to staff, who may lower anyone's hand. */
  setHand?: (raised: boolean, userId: string) => void
  /** Given to staff while the class is live. */
  giveFloor?: (userId: string) => void
}

export const People = memo(function People({
  participants,
  ownId,
  setHand,
  giveFloor,
}: PeopleProps) {
  const people = useMemo(() => listParticipants(participants), [participants])
  return (
    <FlatList
      {...LONG_LIST}
      role="region"
      aria-label={t('Participants')}
      tabIndex={0}
      data={people}
      keyExtractor={({ userId }) => userId}
      initialNumToRender={12}
      contentContainerStyle={[LONG_LIST.contentContainerStyle, styles.list]}
      renderItem={({ item: { userId, displayName, isStaff, handRaisedAt } }) => (
        <Row
          icon={handRaisedAt ? 'hand-left-outline' : 'person-outline'}
          tone={handRaisedAt ? 'waiting' : 'neutral'}
          title={userId === ownId ? t('{name} (you)', { name: displayName }) : displayName}
          detail={handRaisedAt ? t('Hand raised') : undefined}
          detailColor="waiting"
          trailing={isStaff && <Badge label={t('Teacher')} tone="accent" />}
          action={
            !!handRaisedAt &&
            setHand && (
              <Inline gap="xs">
                {giveFloor && (
                  <IconButton
                    icon="mic-outline"
                    color="accentText"
                    label={t('Let {name} speak', { name: displayName })}
                    onPress={() => giveFloor(userId)}
                  />
                )}
                <IconButton
                  plain
                  icon="close"
                  label={t('Lower the hand of {name}', { name: displayName })}
                  onPress={() => setHand(false, userId)}
                />
              </Inline>
            )
          }
        />
      )}
    />
  )
})

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg } })
