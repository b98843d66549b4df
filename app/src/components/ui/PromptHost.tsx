import { t } from '@hybrid-school/core'
import { useEffect, useId } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, motion, radius, shadows, space } from '../../theme'
import { Button } from './Button'
import { Icon } from './Icon'
import { usePrompts } from './prompts'
import { SheetFrame } from './SheetFrame'
import { Text } from './Text'

/**
 * Draws `confirm` and `toast`. The app has one host and each open sheet has its own, because iOS
 * shows a modal over another only when it is nested inside it.
 */
export function PromptHost() {
  const id = useId()
  const onTop = usePrompts(({ hosts }) => hosts[hosts.length - 1] === id)
  useEffect(() => {
    usePrompts.setState(({ hosts }) => ({ hosts: [...hosts, id] }))
    return () =>
      usePrompts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }))
  }, [id])
  if (!onTop) return null
  return (
    <>
      <Toast />
      <QuestionSheet />
    </>
  )
}

function QuestionSheet() {
  const question = usePrompts((prompts) => prompts.question)
  if (!question) return null
  const decline = () => question.answer(false)
  return (
    <SheetFrame
      title={question.title}
      onClose={decline}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={question.cancelLabel ?? t('Cancel')}
            onPress={decline}
          />
          <Button
            grow
            variant={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
        </>
      }
    >
      {!!question.message && <Text color="muted">{question.message}</Text>}
    </SheetFrame>
  )
}

function Toast() {
  const toast = usePrompts((prompts) => prompts.toast)
  const insets = useSafeAreaInsets()
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => usePrompts.setState({ toast: null }), motion.toastMs)
    return () => clearTimeout(timer)
  }, [toast])
  if (!toast) return null
  const bad = toast.tone === 'bad'
  return (
    <View style={[styles.lane, { bottom: insets.bottom + CLEAR_OF_TAB_BAR }]}>
      <View role="alert" style={styles.toast}>
        <Icon
          name={bad ? 'alert-circle' : 'checkmark-circle'}
          color={bad ? colors.onNavyBad : colors.onNavyAccent}
        />
        <Text variant="strong" color="onNavy">
          {toast.message}
        </Text>
      </View>
    </View>
  )
}

const CLEAR_OF_TAB_BAR = 96

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.navyRaised,
    boxShadow: shadows.floating,
  },
})
