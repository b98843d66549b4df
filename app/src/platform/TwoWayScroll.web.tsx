import type { CSSProperties, KeyboardEvent } from 'react'
import { flushSync } from 'react-dom'
import type { TwoWayScrollProps } from './TwoWayScroll.types'

const STUCK: CSSProperties = { position: 'sticky', display: 'flex', zIndex: 1 }

export function TwoWayScroll({ content, frozen, onScroll, onKey, ...parts }: TwoWayScrollProps) {
  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const { key, ctrlKey, metaKey, altKey, currentTarget } = event
    if (altKey || !flushSync(() => onKey(key, ctrlKey || metaKey))) return
    event.preventDefault()
    const next = currentTarget.querySelector<HTMLElement>('[tabindex="0"]')
    next?.focus({ preventScroll: true })
    next?.scrollIntoView({ block: 'nearest', inline: 'nearest' })
  }

  return (
    <div
      role="group"
      aria-label={parts.label}
      onKeyDown={onKeyDown}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) =>
        onScroll({ x: scrollLeft, y: scrollTop })
      }
      style={{
        flex: 1,
        overflow: 'auto',
        // Or a screen of ordinary density paints every cell again for each frame of a scroll.
        willChange: 'scroll-position',
        scrollPaddingTop: frozen.height,
        scrollPaddingLeft: frozen.width,
      }}
    >
      <div
        style={{
          display: 'grid',
          width: frozen.width + content.width,
          minWidth: '100%',
          gridTemplateColumns: `${frozen.width}px 1fr`,
          gridTemplateRows: `${frozen.height}px ${content.height}px`,
        }}
      >
        <div style={{ ...STUCK, top: 0, left: 0, zIndex: 2 }}>{parts.corner}</div>
        <div style={{ ...STUCK, top: 0 }}>{parts.top}</div>
        <div style={{ ...STUCK, left: 0 }}>{parts.side}</div>
        <div style={{ position: 'relative' }}>{parts.children}</div>
      </div>
    </div>
  )
}
