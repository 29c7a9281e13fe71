import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useRef } from 'react'

import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'

import { useConfirmation } from './use-confirmation'

/**
 * Asks before the screen closes with unsaved edits, and calls `onDiscard` when the user discards
 * them. Returns the function that disables the guard, to call between saving and navigating away.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation()
  const requestConfirmation = useConfirmation()
  const isDisabledRef = useRef(false)

  const confirmDiscard = useAsyncAction(async (action: NavigationAction) => {
    const confirmation = { ...strings.common.discard, isDestructive: true }
    if (!(await requestConfirmation(confirmation))) return
    onDiscard?.()
    navigation.dispatch(action)
  })

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action)
    else confirmDiscard.run(data.action)
  })

  return () => {
    isDisabledRef.current = true
  }
}
