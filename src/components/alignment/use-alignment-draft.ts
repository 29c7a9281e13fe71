import { useLayoutEffect, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import {
  createAlignment,
  getEyePointStatus,
  getUnalignedRotation,
  type EyePointStatus,
} from '@/domain/alignment'
import { addQuarterTurn, type Point } from '@/domain/geometry'
import type { Photo, RotationDegrees } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'

/**
 * `suggested` is the detector's untouched guess. `cleared` and `rejected` are `empty` on a photo
 * that has an alignment or a guess, which saving then removes.
 */
type DraftStatus = EyePointStatus | 'suggested' | 'cleared' | 'rejected'

export interface AlignmentDraft {
  /** What saving stores. */
  result: Pick<Photo, 'alignment' | 'rotationDegrees'>
  /** The rotation of the photo in the editor. */
  rotationDegrees: RotationDegrees
  /** Zero to two points, as of the last finished drag. */
  eyePoints: readonly Point[]
  /** The same points on the UI thread, where they follow the finger. */
  liveEyePoints: SharedValue<readonly Point[]>
  isScaleMatched: boolean
  /** True when the owner has changed `isScaleMatched`, which saving then makes the default. */
  isScaleMatchingEdited: boolean
  status: DraftStatus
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

function getDraftStatus(photo: Photo, eyePoints: readonly Point[], isMoved: boolean): DraftStatus {
  const pointStatus = getEyePointStatus(eyePoints, photo)
  if (pointStatus === 'empty' && photo.alignment !== null) return 'cleared'
  if (photo.alignmentStatus !== 'unsure') return pointStatus
  if (pointStatus === 'empty') return 'rejected'
  return isMoved ? pointStatus : 'suggested'
}

/** Holds the unsaved alignment of `photo`, and starts over when `photo` is another one. */
export function useAlignmentDraft(photo: Photo): AlignmentDraft {
  const isScaleMatchedByDefault = useAppState(state => state.settings.isScaleMatched)
  const storedValues: DraftValues = {
    photoId: photo.id,
    eyePoints: photo.alignment?.eyePoints ?? photo.suggestedEyePoints ?? [],
    isScaleMatched: photo.alignment?.isScaleMatched ?? isScaleMatchedByDefault,
    rotationDegrees: photo.rotationDegrees,
  }
  // The photo as it was opened: saving, or automatic alignment, changes the stored one meanwhile.
  const [initial, setInitial] = useState({ photo, ...storedValues })
  const [values, setValues] = useState(storedValues)
  if (initial.photoId !== photo.id) {
    setInitial({ photo, ...storedValues })
    setValues(storedValues)
  }
  const liveEyePoints = useSharedValue(initial.eyePoints)
  useLayoutEffect(() => liveEyePoints.set(initial.eyePoints), [initial, liveEyePoints])

  const { eyePoints, isScaleMatched, rotationDegrees } = values
  const isMoved = JSON.stringify(eyePoints) !== JSON.stringify(initial.eyePoints)
  const isRotated = rotationDegrees !== initial.rotationDegrees
  const isScaleMatchingEdited = isScaleMatched !== initial.isScaleMatched
  const status = getDraftStatus(initial.photo, eyePoints, isMoved)
  const alignment = createAlignment(eyePoints, photo, isScaleMatched)

  function updateValues(changes: Partial<DraftValues>): void {
    setValues(previous => ({ ...previous, ...changes }))
  }

  return {
    result: {
      alignment,
      rotationDegrees: status === 'cleared' ? getUnalignedRotation(initial.photo) : rotationDegrees,
    },
    rotationDegrees,
    eyePoints,
    liveEyePoints,
    isScaleMatched,
    isScaleMatchingEdited,
    status,
    isEdited: isMoved || isRotated || (eyePoints.length > 0 && isScaleMatchingEdited),
    canSave: alignment !== null || (eyePoints.length === 0 && (status !== 'empty' || isRotated)),
    commitEyePoints: points => updateValues({ eyePoints: points }),
    setEyePoints(points) {
      liveEyePoints.set(points)
      updateValues({ eyePoints: points })
    },
    rotateClockwise: () => updateValues({ rotationDegrees: addQuarterTurn(rotationDegrees) }),
    toggleScaleMatching: () => updateValues({ isScaleMatched: !isScaleMatched }),
  }
}
