import { useState, type JSX } from 'react'

import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Button } from './Button'
import { Checkbox } from './Checkbox'
import type { IconName } from './Icon'
import { SheetContent } from './SheetContent'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  icon?: IconName
  isDestructive?: boolean
  /** The label of a box that has to be ticked before confirming. */
  acknowledgment?: string
}

function ConfirmationSheet(props: Confirmation & { close: CloseSheet<boolean> }): JSX.Element {
  const { confirmLabel, cancelLabel, isDestructive, acknowledgment, close, ...heading } = props
  const [isAcknowledged, setIsAcknowledged] = useState(acknowledgment === undefined)
  return (
    <SheetContent
      {...heading}
      actions={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isDisabled={!isAcknowledged}
            onPress={() => close(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? strings.common.cancel}
            onPress={() => close(false)}
          />
        </>
      }
    >
      {acknowledgment !== undefined && (
        <Checkbox label={acknowledgment} isChecked={isAcknowledged} onChange={setIsAcknowledged} />
      )}
    </SheetContent>
  )
}

/** Returns a function that asks in a sheet, and resolves with true when the user confirms. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { showSheet } = useOverlays()
  return async confirmation => {
    const isConfirmed = await showSheet<boolean>(close => (
      <ConfirmationSheet {...confirmation} close={close} />
    ))
    return isConfirmed === true
  }
}
