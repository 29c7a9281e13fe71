import { useLayoutEffect, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import { createAlignment, getEyePointStatus, type EyePointStatus } from '@/domain/alignment'
import { addQuarterTurn, type Point } from '@/domain/geometry'
import type { Photo, RotationDegrees } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { updateSettings } from '@/store/settings-actions'
import { ignoreError } from '@/utils/async'

export interface AlignmentDraft extends Pick<Photo, 'alignment' | 'rotationDegrees'> {
  /** Zero to two points, as of the last finished drag. */
  eyePoints: readonly Point[]
  /** The same points on the UI thread, where they follow the finger. */
  liveEyePoints: SharedValue<readonly Point[]>
  isScaleMatched: boolean
  /** `cleared` is `empty` on a photo that has an alignment, which saving then removes. */
  status: EyePointStatus | 'cleared'
  isEdited: boolean
  canSave: boolean
  /** Records the points of a finished drag, which `liveEyePoints` already holds. */
  commitEyePoints: (eyePoints: readonly Point[]) => void
  setEyePoints: (eyePoints: readonly Point[]) => void
  rotateClockwise: () => void
  toggleScaleMatching: () => void
}

interface DraftValues {
  photoId: string
  eyePoints: readonly Point[]
  isScaleMatched: boolean
  rotationDegrees: RotationDegrees
}

/** Holds the unsaved alignment of `photo`, and starts over when `photo` is another one. */
export function useAlignmentDraft(photo: Photo): AlignmentDraft {
  const context = useAppContext()
  const isScaleMatchedByDefault = useAppState(state => state.settings.isScaleMatched)
  const storedValues: DraftValues = {
    photoId: photo.id,
    eyePoints: photo.alignment?.eyePoints ?? [],
    isScaleMatched: photo.alignment?.isScaleMatched ?? isScaleMatchedByDefault,
    rotationDegrees: photo.rotationDegrees,
  }
  const [initial, setInitial] = useState(storedValues)
  const [values, setValues] = useState(storedValues)
  if (initial.photoId !== photo.id) {
    setInitial(storedValues)
    setValues(storedValues)
  }
  const liveEyePoints = useSharedValue(initial.eyePoints)
  useLayoutEffect(() => liveEyePoints.set(initial.eyePoints), [initial, liveEyePoints])

  const { eyePoints, isScaleMatched, rotationDegrees } = values
  const pointStatus = getEyePointStatus(eyePoints, photo)
  const wasAligned = initial.eyePoints.length > 0
  const isEdited =
    JSON.stringify(eyePoints) !== JSON.stringify(initial.eyePoints) ||
    rotationDegrees !== initial.rotationDegrees ||
    (wasAligned && isScaleMatched !== initial.isScaleMatched)

  function updateValues(changes: Partial<DraftValues>): void {
    setValues(previous => ({ ...previous, ...changes }))
  }

  return {
    alignment: createAlignment(eyePoints, photo, isScaleMatched),
    rotationDegrees,
    eyePoints,
    liveEyePoints,
    isScaleMatched,
    status: pointStatus === 'empty' && wasAligned ? 'cleared' : pointStatus,
    isEdited,
    canSave: pointStatus === 'complete' || (pointStatus === 'empty' && isEdited),
    commitEyePoints: points => updateValues({ eyePoints: points }),
    setEyePoints(points) {
      liveEyePoints.set(points)
      updateValues({ eyePoints: points })
    },
    rotateClockwise: () => updateValues({ rotationDegrees: addQuarterTurn(rotationDegrees) }),
    toggleScaleMatching() {
      updateValues({ isScaleMatched: !isScaleMatched })
      // A failed write loses only the default for the next photo.
      updateSettings(context, { isScaleMatched: !isScaleMatched }).catch(ignoreError)
    },
  }
}
