import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Viewport } from '@/domain/alignment-viewport'

interface ViewportImageProps {
  imageUri: string
  viewport: Viewport
  zoom?: number
}

/** Lays out a photo as `viewport` describes it, with every length multiplied by `zoom`. */
export function ViewportImage({ imageUri, viewport, zoom = 1 }: ViewportImageProps): JSX.Element {
  const { size, imageSize, rotationDegrees } = viewport
  const frame = {
    left: ((size.width - imageSize.width) / 2) * zoom,
    top: ((size.height - imageSize.height) / 2) * zoom,
    width: imageSize.width * zoom,
    height: imageSize.height * zoom,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  }
  return (
    <Image
      source={{ uri: imageUri }}
      cachePolicy="none"
      accessibilityLabel=""
      style={[styles.image, frame]}
    />
  )
}

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
})
