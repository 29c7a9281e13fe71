import { useNavigation } from '@react-navigation/native'

import { isAwaitingAlignment } from '@/domain/auto-alignment'
import type { Photo } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'

/** Returns a function that aligns `photos`: automatically, or manually when that is turned off. */
export function useAlignmentLauncher(catId: string): (photos: readonly Photo[]) => void {
  const navigation = useNavigation()
  const isAutomatic = useAppState(state => state.settings.isAutoAlignmentEnabled)
  return photos => {
    const photoIds = (isAutomatic ? photos : photos.filter(isAwaitingAlignment)).map(({ id }) => id)
    navigation.navigate(isAutomatic ? 'AutoAlignment' : 'Alignment', { catId, photoIds })
  }
}
