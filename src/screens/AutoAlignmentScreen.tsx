import { useMemo, type JSX } from 'react'

import { AlignmentProgress } from '@/components/alignment/AlignmentProgress'
import { AlignmentResult } from '@/components/alignment/AlignmentResult'
import { useAlignmentTask } from '@/components/alignment/use-alignment-task'
import { Screen } from '@/components/ui/Screen'
import { filterByIds } from '@/domain/record-lists'
import { useCatTimeline } from '@/hooks/use-records'
import type { RootScreenProps } from '@/navigation/types'

export function AutoAlignmentScreen({ route }: RootScreenProps<'AutoAlignment'>): JSX.Element {
  const { catId, photoIds } = route.params
  const isRunning = useAlignmentTask(route.params)
  const { photos: catPhotos } = useCatTimeline(catId)
  const photos = useMemo(() => filterByIds(catPhotos, photoIds), [catPhotos, photoIds])

  return (
    <Screen>
      {isRunning ? (
        <AlignmentProgress catId={catId} photos={photos} />
      ) : (
        <AlignmentResult catId={catId} photos={photos} />
      )}
    </Screen>
  )
}
