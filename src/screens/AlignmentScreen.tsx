import { useState, type JSX } from 'react'

import { AlignmentStep, type StepOutcome } from '@/components/alignment/AlignmentStep'
import { Screen } from '@/components/ui/Screen'
import { getCatPhotos } from '@/domain/library'
import { useOverlays } from '@/hooks/use-overlays'
import { useCatTimeline, useRetainedRecord } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function AlignmentScreen({ navigation, route }: RootScreenProps<'Alignment'>): JSX.Element {
  const { catId, photoIds } = route.params
  const { showToast } = useOverlays()
  const { dayOneDate } = useCatTimeline(catId)
  const [{ stepIndex, alignedCount }, setProgress] = useState({ stepIndex: 0, alignedCount: 0 })
  const photoId = photoIds[stepIndex]
  const photo = useRetainedRecord(
    library => getCatPhotos(library, catId).find(({ id }) => id === photoId),
    `photoId=${photoId}`
  )

  function finishStep(outcome: StepOutcome): void {
    const newAlignedCount = alignedCount + (outcome === 'aligned' ? 1 : 0)
    if (stepIndex + 1 < photoIds.length) {
      setProgress({ stepIndex: stepIndex + 1, alignedCount: newAlignedCount })
      return
    }
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return
    if (newAlignedCount > 0)
      showToast({ message: strings.alignment.formatAligned(newAlignedCount) })
    else if (outcome === 'removed') showToast({ message: strings.alignment.removed })
    navigation.goBack()
  }

  return (
    <Screen>
      <AlignmentStep
        photo={photo}
        dayOneDate={dayOneDate}
        stepIndex={stepIndex}
        stepCount={photoIds.length}
        onFinished={finishStep}
      />
    </Screen>
  )
}
