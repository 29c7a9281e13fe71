import { Canvas, createPicture, Picture } from '@shopify/react-native-skia'
import { useMemo, type JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Size } from '@/domain/geometry'
import type { DrawFunction } from '@/rendering/offscreen'

interface SkiaPictureProps extends Size {
  /** Recorded again whenever its identity changes, so wrap it in `useCallback`. */
  draw: DrawFunction
  style?: StyleProp<ViewStyle>
}

/** Shows a draw function. Each instance costs a native surface, so mount at most ten. */
export function SkiaPicture({ width, height, draw, style }: SkiaPictureProps): JSX.Element {
  const picture = useMemo(() => createPicture(draw, { width, height }), [draw, width, height])
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
})
