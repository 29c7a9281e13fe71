import { useEffect } from 'react'

import { getCats } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'

/** Calls `onPress` with the cat of each pressed notification, unless that cat has been deleted. */
export function useReminderPresses(onPress: (catId: string) => void): void {
  const { services, store } = useAppContext()
  useEffect(
    () =>
      services.notifications.subscribeToPresses(catId => {
        const cat = getCats(store.getState().library).find(
          ({ id, mergedCatIds }) => id === catId || mergedCatIds.includes(catId)
        )
        if (cat) onPress(cat.id)
      }),
    [onPress, services, store]
  )
}
