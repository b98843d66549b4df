import type { ListenToKeys } from './keys.types'

export const listenToKeys: ListenToKeys = (take) => {
  function hear(event: KeyboardEvent) {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return
    const isTyping = ['input', 'textarea', 'select'].includes((event.target as Element).localName)
    if (isTyping || document.querySelector('[aria-modal="true"]')) return
    if (take(event.key)) event.preventDefault()
  }
  document.addEventListener('keydown', hear)
  return () => document.removeEventListener('keydown', hear)
}
