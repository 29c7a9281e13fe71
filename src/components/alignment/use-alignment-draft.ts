import { useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import { createAlignment, getEyePointStatus, type EyePointStatus } from '@/domain/alignment'
import { addQuarterTurn, type Point } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'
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

/** Holds the unsaved alignment of `photo`. Key the caller by the photo's id. */
export function useAlignmentDraft(photo: Photo): AlignmentDraft {
  const context = useAppContext()
  const isScaleMatchedByDefault = useAppState(state => state.settings.isScaleMatched)
  const [initial] = useState({
    eyePoints: photo.alignment?.eyePoints ?? [],
    isScaleMatched: photo.alignment?.isScaleMatched ?? isScaleMatchedByDefault,
    rotationDegrees: photo.rotationDegrees,
  })
  const [eyePoints, commitEyePoints] = useState<readonly Point[]>(initial.eyePoints)
  const liveEyePoints = useSharedValue<readonly Point[]>(initial.eyePoints)
  const [isScaleMatched, setIsScaleMatched] = useState(initial.isScaleMatched)
  const [rotationDegrees, setRotationDegrees] = useState(initial.rotationDegrees)

  const pointStatus = getEyePointStatus(eyePoints, photo)
  const wasAligned = initial.eyePoints.length > 0
  const isEdited =
    JSON.stringify(eyePoints) !== JSON.stringify(initial.eyePoints) ||
    rotationDegrees !== initial.rotationDegrees ||
    (wasAligned && isScaleMatched !== initial.isScaleMatched)

  return {
    alignment: createAlignment(eyePoints, photo, isScaleMatched),
    rotationDegrees,
    eyePoints,
    liveEyePoints,
    isScaleMatched,
    status: pointStatus === 'empty' && wasAligned ? 'cleared' : pointStatus,
    isEdited,
    canSave: pointStatus === 'complete' || (pointStatus === 'empty' && isEdited),
    commitEyePoints,
    setEyePoints(points) {
      liveEyePoints.set(points)
      commitEyePoints(points)
    },
    rotateClockwise: () => setRotationDegrees(addQuarterTurn),
    toggleScaleMatching() {
      setIsScaleMatched(!isScaleMatched)
      // A failed write loses only the default for the next photo.
      updateSettings(context, { isScaleMatched: !isScaleMatched }).catch(ignoreError)
    },
  }
}
