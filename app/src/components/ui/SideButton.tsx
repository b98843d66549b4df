import { Button, type ButtonProps } from './Button'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { useRowRoom } from './useRowRoom'

type SideButtonProps = ButtonProps & { icon: IconName; onlyIcon?: boolean }

/** A button beside a title. With large text on a phone it is only its icon, and leaves the title room. */
export function SideButton({ onlyIcon, ...props }: SideButtonProps) {
  const { label, accessibilityLabel = label, icon, onPress, disabled, busy } = props
  return useRowRoom().fitsIcon && !onlyIcon ? (
    <Button compact variant="secondary" {...props} />
  ) : (
    <IconButton label={accessibilityLabel} disabled={disabled || busy} {...{ icon, onPress }} />
  )
}
