import { useEffect, useState } from 'react'

import type { Cat } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { createErrorLogger } from '@/services/logger'
import { markReminderOffered } from '@/store/reminder-actions'

interface ReminderOfferState {
  isVisible: boolean
  dismiss: () => void
}

/** The offer appears when the open timeline gets its first photo, and once for each cat. */
export function useReminderOffer(cat: Cat, hasPhotos: boolean): ReminderOfferState {
  const context = useAppContext()
  const wasOffered = useAppState(state => state.settings.reminderOfferedCatIds.includes(cat.id))
  const [isEligible, setIsEligible] = useState(!hasPhotos && !wasOffered)
  if (isEligible && cat.reminder !== null) setIsEligible(false)
  const isVisible = isEligible && hasPhotos

  useEffect(() => {
    if (!isVisible || wasOffered) return
    markReminderOffered(context, cat.id).catch(
      createErrorLogger(context.services.logger, 'markReminderOffered')
    )
  }, [cat.id, context, isVisible, wasOffered])

  return { isVisible, dismiss: () => setIsEligible(false) }
}
