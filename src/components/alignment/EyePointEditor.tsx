import { useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue, withDelay, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
  applyEyeDrag,
  createEyeDrag,
  createViewport,
  getEyePoint,
  getViewportPosition,
  type EyeDrag,
} from '@/domain/alignment-viewport'
import { EYE_TARGETS, type Point } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import { getPhotoUri } from '@/storage/photo-files'
import { motion } from '@/theme/tokens'

import { EyeRing } from './EyeRing'
import { Magnifier } from './Magnifier'
import type { AlignmentDraft } from './use-alignment-draft'
import { ViewportImage } from './ViewportImage'

/** Estimates the header, the controls and the insets until the first layout. */
const RESERVED_HEIGHT = 380
/** The magnifier stays this long after a touch, so that a quick tap can be checked too. */
const MAGNIFIER_LINGER_MS = 600
const PLACE_ACTIONS = [{ name: 'activate', label: strings.alignment.placeRings }]

interface EyePointEditorProps {
  photo: Photo
  /** Describes the photo to a screen reader. */
  label: string
  draft: AlignmentDraft
}

/** Shows the whole photo, and lets the user place and drag its eye points on the UI thread. */
export function EyePointEditor({ photo, label, draft }: EyePointEditorProps): JSX.Element {
  const { eyePoints, liveEyePoints, rotationDegrees, commitEyePoints, setEyePoints } = draft
  const { files, haptics } = useServices()
  const { size, onLayout } = useLayoutSize(RESERVED_HEIGHT)
  const viewport = useMemo(
    () => createViewport(size, photo, rotationDegrees),
    [size, photo, rotationDegrees]
  )
  const imageUri = files.getImageUri(getPhotoUri(files, photo.id))
  const drag = useSharedValue<EyeDrag | null>(null)
  const magnifierPosition = useSharedValue<Point>({ x: 0, y: 0 })
  const magnifierOpacity = useSharedValue(0)

  const finishDrag = (points: readonly Point[]): void => {
    haptics.play('selection')
    commitEyePoints(points)
  }

  const updateDrag = (position: Point): void => {
    'worklet'
    const activeDrag = drag.get()
    if (activeDrag === null) return
    const points = applyEyeDrag(viewport, liveEyePoints.get(), activeDrag, position)
    const draggedPoint = points[activeDrag.pointIndex]
    liveEyePoints.set(points)
    if (draggedPoint) magnifierPosition.set(getViewportPosition(viewport, draggedPoint))
  }

  const pan = Gesture.Pan()
    .withTestId('eye-point-editor')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(position => {
      const newDrag = createEyeDrag(viewport, liveEyePoints.get(), position)
      drag.set(newDrag)
      if (newDrag === null) return
      updateDrag(position)
      magnifierOpacity.set(withTiming(1, { duration: motion.pressMs }))
    })
    .onUpdate(updateDrag)
    .onFinalize(() => {
      if (drag.get() === null) return
      drag.set(null)
      const fadeOut = withTiming(0, { duration: motion.transitionMs })
      magnifierOpacity.set(withDelay(MAGNIFIER_LINGER_MS, fadeOut))
      scheduleOnRN(finishDrag, liveEyePoints.get())
    })

  /** Gives a screen reader's user two points to nudge, keeping any that exist. */
  function placeMissingPoints(): void {
    const defaultPoints = EYE_TARGETS.map(({ x, y }) =>
      getEyePoint(viewport, { x: x * size.width, y: y * size.height })
    )
    setEyePoints(defaultPoints.map((point, index) => eyePoints[index] ?? point))
  }

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} onLayout={onLayout} style={styles.editor}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={PLACE_ACTIONS}
          onAccessibilityAction={placeMissingPoints}
          style={StyleSheet.absoluteFill}
        >
          <ViewportImage key={photo.id} imageUri={imageUri} viewport={viewport} />
        </View>
        <EyeRing pointIndex={0} viewport={viewport} draft={draft} />
        <EyeRing pointIndex={1} viewport={viewport} draft={draft} />
        <Magnifier
          key={photo.id}
          imageUri={imageUri}
          viewport={viewport}
          position={magnifierPosition}
          opacity={magnifierOpacity}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
})
