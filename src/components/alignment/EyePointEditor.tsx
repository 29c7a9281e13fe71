import { useLayoutEffect, useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import {
  applyZoom,
  createViewport,
  getEyePoint,
  getViewportPosition,
  getZoomLimits,
} from '@/domain/alignment-viewport'
import { EYE_TARGETS } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'
import { applyPinch, NO_ZOOM } from '@/domain/zoom'
import { useServices } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import { getPhotoUri } from '@/storage/photo-files'

import { EyeRing } from './EyeRing'
import { Magnifier } from './Magnifier'
import type { AlignmentDraft } from './use-alignment-draft'
import { useEyePointGesture } from './use-eye-point-gesture'
import { ViewportImage } from './ViewportImage'

const ZOOM_STEP = 2
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: strings.alignment.addRings },
  { name: 'zoomIn', label: strings.common.accessibilityActions.zoomIn },
  { name: 'zoomOut', label: strings.common.accessibilityActions.zoomOut },
]

interface EyePointEditorProps {
  photo: Photo
  /** Describes the photo to a screen reader. */
  label: string
  draft: AlignmentDraft
}

/** Shows the whole photo, and lets the user zoom into it, and place and drag its eye points. */
export function EyePointEditor({ photo, label, draft }: EyePointEditorProps): JSX.Element {
  const { eyePoints, rotationDegrees, setEyePoints } = draft
  const { files } = useServices()
  const { size, isMeasured, onLayout } = useLayoutSize()
  const viewport = useMemo(
    () => createViewport(size, photo, rotationDegrees),
    [size, photo, rotationDegrees]
  )
  const imageUri = files.getImageUri(getPhotoUri(files, photo.id))
  const zoom = useSharedValue(NO_ZOOM)
  useLayoutEffect(() => zoom.set(NO_ZOOM), [photo.id, rotationDegrees, zoom])
  const { gesture, magnifiedPoint, magnifierOpacity } = useEyePointGesture(viewport, zoom, draft)
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  /** Gives a screen reader's user two points to move, keeping any that exist. */
  function addDefaultPoints(): void {
    const defaultPoints = EYE_TARGETS.map(({ x, y }) =>
      getEyePoint(applyZoom(viewport, zoom.get()), { x: x * size.width, y: y * size.height })
    )
    setEyePoints(defaultPoints.map((point, index) => eyePoints[index] ?? point))
  }

  function zoomAtFirstPoint(scaleChange: number): void {
    const focus = eyePoints[0]
      ? getViewportPosition(applyZoom(viewport, zoom.get()), eyePoints[0])
      : viewport.imageCenter
    zoom.set(applyPinch(zoom.get(), scaleChange, focus, getZoomLimits(viewport)))
  }

  function performAction(actionName: string): void {
    if (actionName === 'activate') addDefaultPoints()
    else zoomAtFirstPoint(actionName === 'zoomIn' ? ZOOM_STEP : 1 / ZOOM_STEP)
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={onLayout}
        style={[styles.editor, !isMeasured && styles.hidden]}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => performAction(event.nativeEvent.actionName)}
          // VoiceOver's double tap sends this event instead of the `activate` action.
          onAccessibilityTap={addDefaultPoints}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <ViewportImage key={photo.id} imageUri={imageUri} viewport={viewport} />
          </Animated.View>
        </View>
        <EyeRing pointIndex={0} viewport={viewport} zoom={zoom} draft={draft} />
        <EyeRing pointIndex={1} viewport={viewport} zoom={zoom} draft={draft} />
        <Magnifier
          key={photo.id}
          imageUri={imageUri}
          viewport={viewport}
          zoom={zoom}
          eyePoint={magnifiedPoint}
          opacity={magnifierOpacity}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
})
