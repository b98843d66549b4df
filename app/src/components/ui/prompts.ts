import { create } from 'zustand'

interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

interface Prompts {
  question: (Question & { answer: (confirmed: boolean) => void }) | null
  toast: { message: string; tone: 'good' | 'bad' } | null
  /** Ids of the places that can draw a prompt. The last is on top, and draws it. */
  hosts: string[]
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null, hosts: [] }))

/** Asks a yes-or-no question. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false)
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      usePrompts.setState({ question: null })
      resolve(confirmed)
    }
    usePrompts.setState({ question: { ...question, answer } })
  })
}

export function toast(message: string, tone: 'good' | 'bad' = 'good') {
  usePrompts.setState({ toast: { message, tone } })
}
