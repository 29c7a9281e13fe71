import { Image } from 'expo-image'
import { useEffect, useEffectEvent, useState, type JSX, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Size } from '@/domain/geometry'
import { useServices } from '@/hooks/use-app-context'
import { createImageUriCache } from '@/rendering/image-uri-cache'

interface OffscreenImageProps extends Size {
  /** Identifies the content app-wide: it must change whenever the picture does. */
  cacheKey: string
  /** Returns `renderDataUri(pixelSize, …)`. Its identity may change on every render. */
  render: (pixelSize: Size, signal: AbortSignal) => Promise<string> | string
  /** Shown when `render` fails. */
  fallback?: ReactNode
  style?: StyleProp<ViewStyle>
}

const MAX_CACHED_CHARACTER_COUNT = 8_000_000

const cache = createImageUriCache(MAX_CACHED_CHARACTER_COUNT)

/**
 * Shows a picture that is drawn once offscreen, so it holds no Skia surface. The previous picture
 * stays while a changed `cacheKey` renders; in a recycled list cell, pass the record's id as `key`.
 */
export function OffscreenImage(props: OffscreenImageProps): JSX.Element {
  const { width, height, cacheKey, render, fallback, style } = props
  const { logger } = useServices()
  const pixelSize = {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  }
  const sizedKey = `${cacheKey}@${pixelSize.width}x${pixelSize.height}`
  // Undefined before the first result, and null after a failure.
  const [loadedUri, setLoadedUri] = useState<string | null | undefined>(() =>
    cache.getCachedUri(sizedKey)
  )
  const loadUri = useEffectEvent((key: string, signal: AbortSignal) =>
    cache.loadUri(key, () => render(pixelSize, signal), signal)
  )

  useEffect(() => {
    const controller = new AbortController()
    void loadUri(sizedKey, controller.signal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) logger.logError('renderOffscreenImage', error)
        return null
      })
      .then(uri => {
        if (!controller.signal.aborted) setLoadedUri(uri)
      })
    return () => controller.abort()
  }, [logger, sizedKey])

  const uri = cache.getCachedUri(sizedKey) ?? loadedUri
  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {uri === null && fallback}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="fill"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
})
