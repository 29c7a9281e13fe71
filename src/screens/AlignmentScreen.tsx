import { useState, type JSX } from 'react'

import { AlignmentStep, type StepOutcome } from '@/components/alignment/AlignmentStep'
import { useDoubleTapGuard } from '@/components/alignment/use-double-tap-guard'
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
  const [stepIndex, setStepIndex] = useState(0)
  /** The latest saved outcome of each step, by its index. */
  const [outcomes, setOutcomes] = useState<Record<number, StepOutcome>>({})
  const isStepLocked = useDoubleTapGuard(stepIndex)
  const photoId = photoIds[stepIndex]
  const photo = useRetainedRecord(
    library => getCatPhotos(library, catId).find(({ id }) => id === photoId),
    `photoId=${photoId}`
  )

  function finishStep(outcome: StepOutcome): void {
    const newOutcomes = outcome === 'unchanged' ? outcomes : { ...outcomes, [stepIndex]: outcome }
    if (stepIndex + 1 < photoIds.length) {
      setOutcomes(newOutcomes)
      setStepIndex(stepIndex + 1)
      return
    }
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return
    const alignedCount = Object.values(newOutcomes).filter(value => value === 'aligned').length
    if (alignedCount > 0) showToast({ message: strings.alignment.formatAligned(alignedCount) })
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
        isLocked={isStepLocked}
        onFinished={finishStep}
        onPrevious={() => setStepIndex(stepIndex - 1)}
      />
    </Screen>
  )
}
