import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { createViewport } from '@/domain/alignment-viewport'
import {
  getContentSize,
  getFramingZoom,
  getZoomCrop,
  MAX_CROP_ZOOM,
  type Framing,
} from '@/domain/crop'
import type { Size } from '@/domain/geometry'
import type { Crop, Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { getPhotoUri } from '@/storage/photo-files'

import { useZoomGesture } from './use-zoom-gesture'
import { ViewportImage } from '../alignment/ViewportImage'

interface ZoomablePhotoProps {
  photo: Photo
  /** Gestures own the zoom after mounting, so change the `key` to apply another framing or size. */
  framing: Framing
  stageSize: Size
  /** The part of the stage, at its center, that the photo fits or covers at zoom 1. */
  viewSize: Size
  fit: 'contain' | 'cover'
  label: string
  onCropChange: (crop: Crop) => void
  /** Drawn over the photo. */
  children?: ReactNode
}

/** The whole stored photo, which the user drags and zooms. */
export function ZoomablePhoto(props: ZoomablePhotoProps): JSX.Element {
  const { photo, framing, stageSize, viewSize, fit, label, onCropChange, children } = props
  const { rotationDegrees, crop } = framing
  const { files } = useServices()
  const contentSize = getContentSize(photo, rotationDegrees, viewSize, fit)
  const limits = { viewSize, contentSize, maxScale: MAX_CROP_ZOOM }
  const { zoom, gesture, accessibilityProps } = useZoomGesture({
    initialZoom: getFramingZoom(framing, limits),
    limits,
    stageSize,
    onZoomChange: nextZoom => onCropChange(getZoomCrop(nextZoom, rotationDegrees, limits)),
  })
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })
  const zoomPercent = Math.round(crop.zoom * 100)

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        aria-label={label}
        aria-valuemin={100}
        aria-valuemax={MAX_CROP_ZOOM * 100}
        aria-valuenow={zoomPercent}
        aria-valuetext={strings.viewer.zoom.formatPercent(zoomPercent)}
        collapsable={false}
        style={styles.stage}
      >
        <Animated.View style={[styles.content, contentSize, zoomStyle]}>
          <ViewportImage
            imageUri={files.getImageUri(getPhotoUri(files, photo.id))}
            viewport={createViewport(contentSize, photo, rotationDegrees)}
          />
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute' },
})
