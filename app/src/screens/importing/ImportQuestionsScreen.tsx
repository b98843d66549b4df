import { sum, t, type ItemType } from '@hybrid-school/core'
import { StackActions } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage, isRefusal } from '../../api/failure'
import { refreshLists } from '../../api/items'
import { importClass, importTests, type SentFile } from '../../api/questionFiles'
import {
  Banner,
  Button,
  Card,
  CheckRow,
  FocusCard,
  OfflineBanner,
  Page,
  Skeleton,
  Text,
  TextField,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { pastedFile, readChosenFiles } from './chosenFiles'
import { DraftPreview } from './DraftPreview'
import { Problems } from './Problems'

export function ImportQuestionsScreen({ navigation }: ScreenProps<'ImportQuestions'>) {
  const api = useApi()
  const queries = useQueryClient()
  const [pasted, setPasted] = useState('')
  const [freeForPractice, setFreeForPractice] = useState(false)

  const openEditor = (type: ItemType, id: string) =>
    navigation.dispatch(
      type === 'class'
        ? StackActions.replace('ClassEditor', { classId: id })
        : StackActions.replace('TestEditor', { testId: id }),
    )
  const preview = useMutation({
    mutationFn: (file: SentFile) => importTests(api, file, { dryRun: true }),
  })
  const importing = useMutation({
    mutationFn: (file: SentFile) => importTests(api, file, { freeForPractice }),
    onSettled: () => refreshLists(queries),
    onSuccess({ tests }) {
      if (tests.length === 0) return
      if (tests.length === 1) openEditor('test', tests[0]!.id)
      else navigation.dispatch(StackActions.replace('ItemList', { itemType: 'test' }))
      toast(
        t('Imported as {count, plural, one {a draft} other {# drafts}}.', { count: tests.length }),
      )
    },
  })
  const asClass = useMutation({
    mutationFn: (file: SentFile) => importClass(api, file),
    onSuccess(made) {
      refreshLists(queries)
      if (made.problems.length === 0) openEditor('class', made.class.id)
    },
  })
  const picking = useMutation({
    mutationFn: readChosenFiles,
    onSuccess: (file) => file && preview.mutate(file),
  })

  const file = preview.variables
  const report = importing.data ?? preview.data
  const count = sum(report?.tests.map(({ questions }) => questions.length) ?? [])
  const isSaving = importing.isPending || asClass.isPending
  const error = picking.error ?? importing.error ?? asClass.error ?? preview.error
  function startAgain() {
    for (const step of [preview, importing, asClass]) step.reset()
    // The next file may be an exam.
    setFreeForPractice(false)
  }
  const page = { back: true, narrow: true, title: t('Import questions') }

  if (asClass.data) {
    const { class: made, problems } = asClass.data
    return (
      <Page
        {...page}
        footer={
          <Button
            grow
            variant="accent"
            label={t('Open the class')}
            onPress={() => openEditor('class', made.id)}
          />
        }
      >
        <FocusCard eyebrow={t('Imported')} title={made.title} />
        <Problems problems={problems} />
      </Page>
    )
  }

  const footer = file && count > 0 && (
    <Button
      grow
      variant="accent"
      label={t('Import {count, plural, one {# question} other {# questions}}', { count })}
      busy={importing.isPending}
      disabled={asClass.isPending}
      onPress={() => importing.mutate(file)}
    />
  )
  const canRetry = file && error === preview.error && !isRefusal(error)

  return (
    <Page {...page} footer={footer || undefined}>
      <OfflineBanner message={t('You are offline. Importing needs a connection.')} />
      {file ? (
        <FocusCard
          eyebrow={t('Preview: nothing is saved yet')}
          title={file.filename || t('Pasted questions')}
        >
          {/\.docx$/i.test(file.filename) && (
            <Button
              variant="secondary"
              label={t('Make it a class instead')}
              busy={asClass.isPending}
              disabled={importing.isPending}
              onPress={() => asClass.mutate(file)}
            />
          )}
          <Button
            variant="linkOnNavy"
            icon="arrow-undo-outline"
            label={t('Choose something else')}
            disabled={isSaving}
            onPress={startAgain}
          />
        </FocusCard>
      ) : (
        <FocusCard
          title={t('Bring the questions that you have')}
          detail={t(
            'Moodle XML, GIFT, Aiken, QTI, Canvas, Word or a spreadsheet. Choose several files, or a zip with their pictures.',
          )}
          action={{ label: t('Choose files'), onPress: () => picking.mutate() }}
        />
      )}
      {error && (
        <Banner
          tone="bad"
          message={failureMessage(error)}
          action={canRetry ? { label: t('Retry'), onPress: () => preview.mutate(file) } : undefined}
        />
      )}
      {!file && (
        <Card>
          <TextField
            multiline
            label={t('Or paste them')}
            placeholder={t(
              /* translators: keep “Answer:”, which the import looks for */ '1. What is half of 10?\na) 2\nb) 5\nAnswer: b',
            )}
            value={pasted}
            onChangeText={setPasted}
          />
          <Text variant="caption">
            {t(
              'Number the questions and letter the options. Mark the key with a star, on an “Answer:” line or, in a Word file, in bold.',
            )}
          </Text>
          <Button
            variant="secondary"
            label={t('Preview')}
            disabled={!pasted.trim()}
            onPress={() => preview.mutate(pastedFile(pasted))}
          />
        </Card>
      )}
      {preview.isPending && <Skeleton />}
      {count > 0 && (
        <CheckRow
          label={t('Free for practice')}
          detail={t(
            'Students may then get these questions, with their keys, as practice. Leave it off for an exam.',
          )}
          checked={freeForPractice}
          disabled={isSaving}
          onChange={setFreeForPractice}
        />
      )}
      {report && <Problems problems={report.problems} />}
      {report?.tests.map((test, index) => (
        <DraftPreview
          key={test.id}
          test={test}
          problems={report.problems}
          startsOpen={index === 0}
        />
      ))}
    </Page>
  )
}
