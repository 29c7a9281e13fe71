import { useEffect, type JSX } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import type { Photo } from '@/domain/schemas'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'

import { PhotoImage } from '../photos/PhotoImage'

interface CrossfadeLayerProps {
  photo: Photo
  isVisible: boolean
  /** Changing it to 0 completes a running fade. */
  fadeMs: number
  onReady: () => void
}

/** Loads a photo while transparent, then fades it in on the UI thread. */
export function CrossfadeLayer(props: CrossfadeLayerProps): JSX.Element {
  const { photo, isVisible, fadeMs, onReady } = props
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (!isVisible) return
    // A fade has no movement, so it stays on with reduced motion.
    const timing = { duration: fadeMs, reduceMotion: ReduceMotion.Never }
    opacity.set(fadeMs === 0 ? 1 : withTiming(1, timing))
  }, [fadeMs, isVisible, opacity])

  return (
    <Animated.View
      testID="playback-layer"
      aria-hidden={!isVisible}
      // Otherwise Android fades each child separately, and the backdrop shows through the photo.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <PhotoImage
        photo={photo}
        size={DISPLAY_SIZE}
        cachePolicy="none"
        onDisplay={onReady}
        onUnreadable={onReady}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
