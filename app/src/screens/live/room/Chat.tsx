import { joinFacts, MAX_CHAT_LENGTH, t, type ChatMessage } from '@hybrid-school/core'
import { memo, useMemo, useState, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Button, IconButton, Inline, LONG_LIST, Text, TextField } from '../../../components/ui'
import { useLeaveGuard } from '../../../navigation/useLeaveGuard'
import { dateWords } from '../../../offline/timeWords'
import { space } from '../../../theme'
import type { Room, UnsentMessage } from './roomModel'
import type { RoomActions } from './useRoom'

/** The count of characters shows from here on. */
const COUNT_FROM = MAX_CHAT_LENGTH - 100

type ChatProps = Pick<Room, 'messages' | 'unsent'> & { actions: RoomActions }

export const Chat = memo(function Chat({ messages, unsent, actions }: ChatProps) {
  const lines = useMemo(() => [...unsent, ...messages], [unsent, messages])
  if (lines.length === 0) {
    return (
      <View style={styles.empty}>
        <Text color="muted" centered maxFontSizeMultiplier={1.3}>
          {t('No messages yet. Everyone in the room sees what you write.')}
        </Text>
      </View>
    )
  }
  return (
    <FlatList
      {...LONG_LIST}
      inverted
      role="log"
      aria-label={t('Chat')}
      tabIndex={0}
      data={lines}
      keyExtractor={({ id }) => id}
      initialNumToRender={20}
      // Whoever has scrolled back keeps their place as messages arrive.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      contentContainerStyle={[LONG_LIST.contentContainerStyle, styles.lines]}
      renderItem={({ item }) =>
        'seq' in item ? <Line message={item} /> : <UnsentLine message={item} actions={actions} />
      }
    />
  )
})

const Line = memo(function Line({ message }: { message: ChatMessage }) {
  const { displayName, fromStaff, sentAt, text } = message
  return (
    <View style={styles.line}>
      <Text variant="label" color={fromStaff ? 'accentText' : 'muted'}>
        {joinFacts(displayName, fromStaff && t('Teacher'), dateWords(sentAt, 'time'))}
      </Text>
      <Text>{text}</Text>
    </View>
  )
})

function UnsentLine({ message, actions }: { message: UnsentMessage; actions: RoomActions }) {
  const { id, text, refusal } = message
  return (
    <View style={styles.line}>
      <Text variant="label" color={refusal ? 'bad' : 'waiting'}>
        {refusal ? t('Not sent. {reason}', { reason: refusal }) : t('Sending…')}
      </Text>
      <Text color="muted">{text}</Text>
      {!!refusal && (
        <Inline>
          <Button variant="link" label={t('Send again')} onPress={() => actions.say(text, id)} />
          <Button variant="link" label={t('Remove')} onPress={() => actions.discard(id)} />
        </Inline>
      )}
    </View>
  )
}

interface ComposerProps {
  /** A button beside Send. */
  extra: ReactNode
  silenced: boolean
  hasUnsent: boolean
  /** This person's camera is what the room sees. */
  onAir: boolean
  onSend: (text: string) => void
}

export function Composer({ extra, silenced, hasUnsent, onAir, onSend }: ComposerProps) {
  const [draft, setDraft] = useState('')
  const text = draft.trim()
  const excess = text.length - MAX_CHAT_LENGTH
  const sendable = text !== '' && excess <= 0 && !silenced
  useLeaveGuard(
    onAir || text !== '' || hasUnsent,
    onAir
      ? t('Students will not see or hear you until you come back.')
      : t('A message of yours has not been sent.'),
    onAir ? t('Leave the live class?') : undefined,
  )

  function send() {
    if (!sendable) return
    onSend(text)
    setDraft('')
  }
  return (
    <View style={styles.composer}>
      <TextField
        hideLabel
        label={t(/* translators: a noun */ 'Message')}
        placeholder={
          silenced
            ? t(/* translators: the chat is switched off */ 'Muted')
            : t(/* translators: a noun */ 'Message')
        }
        hint={
          text.length >= COUNT_FROM
            ? t(/* translators: characters typed */ '{length} of {limit}', {
                length: text.length,
                limit: MAX_CHAT_LENGTH,
              })
            : undefined
        }
        error={
          excess > 0
            ? t('{excess} over the limit of {limit} characters.', {
                excess,
                limit: MAX_CHAT_LENGTH,
              })
            : ''
        }
        value={draft}
        onChangeText={setDraft}
        enterKeyHint="send"
        // The browser build does not know `submitBehavior`, which replaces this.
        blurOnSubmit={false}
        onSubmitEditing={send}
        style={styles.field}
      />
      <View style={styles.buttons}>
        <IconButton icon="send" label={t('Send')} disabled={!sendable} onPress={send} />
        {extra}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  lines: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { paddingVertical: space.xs },
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  // Level with the middle of the field, whatever is written under it.
  buttons: { flexDirection: 'row', gap: space.xs, marginTop: 5 },
})
