import {
  CONTENT_LIMITS,
  parseDecimal,
  phrase,
  QuestionKind,
  roundHalfUp,
  t,
  type ItemType,
  type Phrase,
} from '@hybrid-school/core'
import { createContext, memo, use, useCallback, useMemo } from 'react'
import { useController, useFormContext, type FieldErrors } from 'react-hook-form'
import { StyleSheet, type ScrollView } from 'react-native'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { Banner, Button, confirm, Inline, SectionTitle, Text } from '../../components/ui'
import { newId } from '../../platform/ids'
import { trueOrFalse } from '../../questions/editing/choice'
import { editorOf } from '../../questions/editing/editorOf'
import { viewsOf } from '../../questions/registry'
import { space } from '../../theme'
import { AddFromMine } from './AddFromMine'
import {
  BLOCK_WORDS,
  moved,
  newBlock,
  newQuestion,
  partSummary,
  type ItemValues,
  type PartValues,
} from './formModel'
import { PartCard, type PartActions } from './PartCard'
import { withoutPart, withQuestionInside } from './pins'
import type { PartStates } from './usePartStates'

interface Addable {
  name: Phrase
  addLabel: Phrase
  create(id: string, before: PartValues[]): PartValues
}

const addableQuestion = (kind: QuestionKind): Addable => ({
  name: viewsOf({ kind }).name,
  addLabel: editorOf({ kind }).addLabel,
  create: (id, before) => newQuestion(id, kind, before),
})

const TRUE_OR_FALSE: Addable = {
  name: phrase('True or false'),
  addLabel: phrase('Add true or false'),
  create: (id, before) => newQuestion(id, 'single', before, { options: trueOrFalse() }),
}

const ADDABLE: Record<ItemType, Addable[]> = {
  class: [
    ...(['text', 'video', 'file'] as const).map((type) => ({
      ...BLOCK_WORDS[type],
      create: (id: string) => newBlock(id, type),
    })),
    { ...addableQuestion(QuestionKind.options[0]!), ...BLOCK_WORDS.question },
  ],
  test: QuestionKind.options.flatMap((kind) => [
    addableQuestion(kind),
    ...(kind === 'multi' ? [TRUE_OR_FALSE] : []),
  ]),
}

const WORDS = {
  class: {
    title: phrase('Parts'),
    empty: phrase('Students play the parts in order. Add the first one.'),
  },
  test: {
    title: phrase('Questions'),
    empty: phrase('Students see one question a page. Add the first one.'),
  },
}

interface PartListProps {
  type: ItemType
  /** A published test keeps its questions, options and points. */
  locked: boolean
  states: PartStates
  scrollRef: AnimatedRef<ScrollView>
}

interface Listing extends Omit<PartListProps, 'scrollRef'> {
  parts: PartValues[]
  errors: FieldErrors<ItemValues>['parts']
  actions: PartActions
}

// The sortable list redraws its rows a moment late, which would move the caret. Context is at once.
const ListingContext = createContext<Listing | null>(null)

function ListedPart({ id }: { id: string }) {
  const { type, locked, states, parts, errors, actions } = use(ListingContext)!
  const index = parts.findIndex((part) => part.id === id)
  const part = parts[index]
  if (!part) return null
  const open = states.openId === id
  return (
    <PartCard
      ref={open ? states.openView : undefined}
      name={
        type === 'test'
          ? t('question {number}', { number: index + 1 })
          : t('part {number}', { number: index + 1 })
      }
      inTest={type === 'test'}
      first={index === 0}
      last={index === parts.length - 1}
      uploading={states.uploading.includes(id)}
      errors={errors?.[index] as FieldErrors<PartValues> | undefined}
      {...{ part, open, locked, actions }}
    />
  )
}

const renderPart = ({ item }: { item: string }) => <ListedPart id={item} />

type Edit = (change: (current: PartValues[]) => PartValues[]) => void

interface DraggablePartsProps extends Pick<PartListProps, 'scrollRef'> {
  /** The parts' ids as one string, so that typing in a part does not redraw the whole list. */
  order: string
  edit: Edit
}

const DraggableParts = memo(function DraggableParts({
  order,
  edit,
  scrollRef,
}: DraggablePartsProps) {
  return (
    <Sortable.Grid
      customHandle
      data={order.split(' ')}
      renderItem={renderPart}
      rowGap={space.sm}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      // A quick first move on the handle is a drag too, never a scroll.
      dragActivationFailOffset={1000}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) =>
        fromIndex !== toIndex && edit((all) => moved(all, fromIndex, toIndex))
      }
    />
  )
})

function totalPoints(parts: PartValues[]) {
  const sum = parts.reduce(
    (total, { question }) => total + (parseDecimal(question?.points ?? '') ?? 0),
    0,
  )
  return t('{points, plural, one {# point} other {# points}}', { points: roundHalfUp(sum, 2) })
}

export function PartList({ type, locked, states, scrollRef }: PartListProps) {
  const { getValues } = useFormContext<ItemValues>()
  const {
    field: { value: parts, onChange },
    formState,
  } = useController<ItemValues, 'parts'>({ name: 'parts' })
  const { setOpenId, setPending, reveal } = states

  // Always from the latest values: an upload or the text editor can report long after it was drawn.
  const edit = useCallback<Edit>(
    (change) => onChange(change(getValues('parts'))),
    [onChange, getValues],
  )

  const add = useCallback(
    (create: Addable['create']) => {
      const id = newId()
      edit((all) => [...all, create(id, all)])
      reveal(id)
    },
    [edit, reveal],
  )

  const actions = useMemo<PartActions>(
    () => ({
      setPending,
      toggle: (id) => setOpenId((openId) => (openId === id ? undefined : id)),
      change: (id, change) =>
        edit((all) => all.map((part) => (part.id === id ? { ...part, ...change } : part))),
      addInside(videoId) {
        const id = newId()
        edit((all) => withQuestionInside(all, videoId, id))
        setOpenId(id)
      },
      changeQuestion: (id, change) =>
        edit((all) =>
          all.map((part) =>
            part.id === id ? { ...part, question: { ...part.question!, ...change } } : part,
          ),
        ),
      addNext() {
        const all = getValues('parts')
        if (all.length < CONTENT_LIMITS.parts)
          add(addableQuestion(all.at(-1)!.question!.kind).create)
      },
      addTextsAfter(id, texts) {
        const added = texts.map((html) => ({ ...newBlock(newId(), 'text'), html }))
        edit((all) => all.flatMap((part) => (part.id === id ? [part, ...added] : part)))
      },
      move: (id, by) =>
        edit((all) => {
          const from = all.findIndex((part) => part.id === id)
          return moved(all, from, from + by)
        }),
      async remove(part, name) {
        const question = {
          title: t('Remove {name}?', { name }),
          confirmLabel: t('Remove'),
          destructive: true,
        }
        if (partSummary(part) && !(await confirm(question))) return
        setPending(part.id, false)
        edit((all) => withoutPart(all, part.id))
      },
    }),
    [add, edit, getValues, setOpenId, setPending],
  )

  return (
    <>
      <SectionTitle
        title={t(WORDS[type].title)}
        note={type === 'test' && parts.length > 0 ? totalPoints(parts) : undefined}
      />
      {locked && (
        <Banner
          tone="neutral"
          message={t(
            'A published test keeps its questions, options and points. You can fix wording, keys and keywords; a fixed key marks every attempt again.',
          )}
        />
      )}
      {parts.length === 0 ? (
        <Text color="muted">{t(WORDS[type].empty)}</Text>
      ) : (
        <ListingContext
          value={{ type, locked, states, parts, errors: formState.errors.parts, actions }}
        >
          <DraggableParts
            order={parts.map(({ id }) => id).join(' ')}
            edit={edit}
            scrollRef={scrollRef}
          />
        </ListingContext>
      )}
      {!locked && parts.length < CONTENT_LIMITS.parts && (
        <>
          <Inline>
            {ADDABLE[type].map((addable) => (
              <Button
                key={addable.name.text}
                compact
                grow
                style={type === 'class' && styles.half}
                variant="secondary"
                icon="add"
                label={t(addable.name)}
                accessibilityLabel={t(addable.addLabel)}
                onPress={() => add(addable.create)}
              />
            ))}
          </Inline>
          <AddFromMine type={type} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({ half: { flexBasis: '40%' } })
