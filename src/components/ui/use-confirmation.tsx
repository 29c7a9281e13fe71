import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Button } from './Button'
import type { IconName } from './Icon'
import { SheetContent } from './SheetContent'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  icon?: IconName
  isDestructive?: boolean
}

/** Returns a function that asks in a sheet, and resolves with true when the user confirms. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { showSheet } = useOverlays()
  return async ({ confirmLabel, cancelLabel, isDestructive = false, ...heading }) => {
    const isConfirmed = await showSheet<boolean>(close => (
      <SheetContent {...heading}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => close(true)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? strings.common.cancel}
          onPress={() => close(false)}
        />
      </SheetContent>
    ))
    return isConfirmed === true
  }
}
