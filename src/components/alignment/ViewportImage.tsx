import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Viewport } from '@/domain/alignment-viewport'

interface ViewportImageProps {
  imageUri: string
  viewport: Viewport
}

/** Lays out a photo as `viewport` describes it. It keeps every pixel, for a parent to enlarge. */
export function ViewportImage({ imageUri, viewport }: ViewportImageProps): JSX.Element {
  const { size, imageSize, rotationDegrees } = viewport
  const frame = {
    left: (size.width - imageSize.width) / 2,
    top: (size.height - imageSize.height) / 2,
    ...imageSize,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  }
  return (
    <Image
      source={{ uri: imageUri }}
      cachePolicy="none"
      allowDownscaling={false}
      accessibilityLabel=""
      style={[styles.image, frame]}
    />
  )
}

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
})
