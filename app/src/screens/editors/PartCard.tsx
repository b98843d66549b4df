import { joinFacts, t } from '@hybrid-school/core'
import { replaceEqualDeep, useQuery } from '@tanstack/react-query'
import { memo, useCallback, type Ref } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import Sortable from 'react-native-sortables'
import { mediaInfoQuery } from '../../api/media'
import { UploadField } from '../../components/media/UploadField'
import { RichTextField } from '../../components/richText'
import { Button, Card, Icon, IconButton, Inline, Stack, Tappable, Text } from '../../components/ui'
import { viewsOf } from '../../questions/registry'
import { useApi } from '../../stores/session'
import { colors, sizes, space } from '../../theme'
import { BLOCK_WORDS, partSummary, type PartValues, type QuestionValues } from './formModel'
import { PinFields } from './PinFields'
import { QuestionFields } from './QuestionFields'

/** Otherwise a browser takes a quick drag by finger for a scroll. */
const NEVER_SCROLLS = Platform.select({ web: { touchAction: 'none' } as ViewStyle })

export interface PartActions {
  toggle(id: string): void
  change(id: string, change: Partial<PartValues>): void
  addInside(videoId: string): void
  changeQuestion(id: string, change: Partial<QuestionValues>): void
  /** Starts another question like the last. */
  addNext(): void
  addTextsAfter(id: string, texts: string[]): void
  move(id: string, by: -1 | 1): void
  remove(part: PartValues, name: string): Promise<void>
  setPending(id: string, pending: boolean): void
}

interface PartCardProps {
  ref?: Ref<View>
  part: PartValues
  /** Such as "part 2". */
  name: string
  errors: FieldErrors<PartValues> | undefined
  actions: PartActions
  inTest: boolean
  locked: boolean
  open: boolean
  uploading: boolean
  first: boolean
  last: boolean
}

function PartCardView({ ref, part, name, errors, actions, open, locked, ...props }: PartCardProps) {
  const { id, type, question } = part
  const change = (fields: Partial<PartValues>) => actions.change(id, fields)
  const onPendingChange = useCallback(
    (pending: boolean) => actions.setPending(id, pending),
    [actions, id],
  )
  // The upload field below fetches this; here it is only read.
  const media = useQuery({ ...mediaInfoQuery(useApi(), part.mediaUrl ?? ''), enabled: false }).data
  const summary = props.uploading
    ? t('Upload not finished')
    : partSummary(part, media?.filename).slice(0, 200).trim()

  return (
    <View ref={ref} collapsable={false} role="group" aria-label={name}>
      <Card style={[styles.card, errors && styles.invalid]}>
        <View style={styles.header}>
          <Sortable.Handle>
            <View aria-hidden testID="drag-handle" style={[styles.handle, NEVER_SCROLLS]}>
              <Icon name="reorder-two-outline" size={24} color={colors.muted} />
            </View>
          </Sortable.Handle>
          <Tappable aria-expanded={open} onPress={() => actions.toggle(id)} style={styles.opener}>
            <View style={styles.fill}>
              <Text variant="eyebrow">
                {joinFacts(
                  name,
                  t((question ? viewsOf(question) : BLOCK_WORDS[type]).name),
                  !!part.pin && t('In the video at {moment}', { moment: part.pin.moment || '…' }),
                )}
              </Text>
              <Text
                variant="strong"
                color={summary ? 'text' : 'muted'}
                numberOfLines={open ? 1 : 2}
              >
                {summary || t('Empty')}
              </Text>
              {errors && !open && (
                <Text variant="label" color="bad">
                  {t('Needs attention')}
                </Text>
              )}
            </View>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.muted} />
          </Tappable>
        </View>

        {/* Hidden, not removed, so that an upload goes on while its block is folded. */}
        <Stack style={[styles.body, !open && styles.hidden]}>
          {(type === 'video' || type === 'file') && (
            <UploadField
              kind={type}
              mediaUrl={part.mediaUrl}
              onChange={(mediaUrl) => change({ mediaUrl })}
              onPendingChange={onPendingChange}
            />
          )}
          {open && type === 'video' && (
            <Button
              compact
              variant="secondary"
              icon="add"
              label={t('Ask a question inside this video')}
              onPress={() => actions.addInside(id)}
            />
          )}
          {open && type === 'text' && (
            <RichTextField
              label={t('Text')}
              value={part.html}
              onChange={(html) => change({ html })}
              onOverflow={(texts) => actions.addTextsAfter(id, texts)}
              error={errors?.html?.message}
            />
          )}
          {open && question && (
            <QuestionFields
              question={question}
              errors={errors?.question}
              inTest={props.inTest}
              locked={locked}
              onChange={(fields) => actions.changeQuestion(id, fields)}
              onDone={props.inTest && props.last && !locked ? actions.addNext : undefined}
            />
          )}
          {open && question && !props.inTest && (
            <PinFields
              pin={part.pin}
              error={(errors?.pin as FieldErrors | undefined)?.moment?.message?.toString()}
              onChange={(pin) => change({ pin })}
            />
          )}
          {open && (
            <Inline spread>
              <Inline>
                <IconButton
                  icon="arrow-up"
                  label={t('Move {name} up', { name })}
                  disabled={props.first}
                  repeatable
                  onPress={() => actions.move(id, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('Move {name} down', { name })}
                  disabled={props.last}
                  repeatable
                  onPress={() => actions.move(id, 1)}
                />
              </Inline>
              {!locked && (
                <Button
                  compact
                  variant="danger"
                  label={t('Remove')}
                  accessibilityLabel={t('Remove {name}', { name })}
                  onPress={() => void actions.remove(part, name)}
                />
              )}
            </Inline>
          )}
        </Stack>
      </Card>
    </View>
  )
}

// The form hands out fresh copies of all its values on every keystroke, so compare by content.
export const PartCard = memo(PartCardView, (old, next) => replaceEqualDeep(old, next) === old)

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  invalid: { borderColor: colors.bad },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  handle: {
    width: sizes.touch,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.lg,
  },
  fill: { flex: 1 },
  body: { padding: space.lg, paddingTop: 0 },
  hidden: { display: 'none' },
})
