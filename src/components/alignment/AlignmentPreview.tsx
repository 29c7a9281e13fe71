import {
  Blur,
  Canvas,
  createPicture,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia'
import { useEffect, useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { createAlignment, getAlignmentTransform } from '@/domain/alignment'
import { BACKDROP_SCALE, PHOTO_EDGE_WIDTH } from '@/domain/photo-placement'
import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { BACKDROP_BLUR_SIGMA } from '@/rendering/photo'
import { drawPrintFrame } from '@/rendering/print'
import { getPrintLayout } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'

import type { AlignmentDraft } from './use-alignment-draft'

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear }

interface AlignmentPreviewProps {
  /** Null while loading. The preview disposes it. */
  image: SkImage | null
  photo: Photo
  title: string
  width: number
  draft: AlignmentDraft
}

/**
 * Disposes `image` after the canvas has stopped drawing it. Render it inside the canvas, whose
 * children commit later than its parent. The extra frame lets a queued draw finish.
 */
function ImageDisposer({ image }: { image: SkImage }): null {
  useEffect(() => () => void requestAnimationFrame(() => image.dispose()), [image])
  return null
}

/** The print as `drawPhoto` will draw it, redrawn on the UI thread while a point moves. */
export function AlignmentPreview(props: AlignmentPreviewProps): JSX.Element {
  const { image, title, width, draft } = props
  const { liveEyePoints, isScaleMatched } = draft
  const { rotationDegrees } = draft.result
  const { width: imageWidth, height: imageHeight, crop } = props.photo
  const { fonts } = useAppContext()
  const { frame, photo: bounds } = useMemo(() => getPrintLayout(width), [width])
  const framePicture = useMemo(
    () =>
      createPicture(canvas =>
        drawPrintFrame(canvas, fonts, { width, caption: { title, date: null } })
      ),
    [fonts, title, width]
  )
  const alignmentTransform = useDerivedValue(() => {
    const size = { width: imageWidth, height: imageHeight }
    const alignment = createAlignment(liveEyePoints.get(), size, isScaleMatched)
    return getAlignmentTransform({ ...size, rotationDegrees, alignment, crop })
  })
  // Half of the stroke lies under the image.
  const edgeStrokeWidth = useDerivedValue(
    () => (2 * PHOTO_EDGE_WIDTH) / alignmentTransform.get().scale
  )
  const transform = useDerivedValue(() => {
    const result = alignmentTransform.get()
    return [
      { translateX: bounds.x + result.target.x * bounds.width },
      { translateY: bounds.y + result.target.y * bounds.height },
      { rotate: (result.rotationDegrees * Math.PI) / 180 },
      { scale: result.scale * bounds.width },
      { translateX: -result.source.x },
      { translateY: -result.source.y },
    ]
  })
  const backdropSize = bounds.width * BACKDROP_SCALE
  const backdropOffset = bounds.x - (backdropSize - bounds.width) / 2
  const backdropRect = {
    x: backdropOffset,
    y: backdropOffset,
    width: backdropSize,
    height: backdropSize,
  }
  const imageRect = { x: 0, y: 0, width: imageWidth, height: imageHeight }

  return (
    <View accessible role="img" aria-label={strings.alignment.preview} style={styles.print}>
      <Canvas style={{ width, height: frame.height }}>
        <Picture picture={framePicture} />
        <Rect rect={bounds} color={paperColors.photoPlaceholder} />
        {image && (
          <Group clip={bounds}>
            <ImageDisposer image={image} />
            <Image image={image} rect={backdropRect} fit="cover">
              <Blur blur={BACKDROP_BLUR_SIGMA * bounds.width} mode="clamp" />
            </Image>
            <Group transform={transform}>
              <Rect
                rect={imageRect}
                color={paperColors.white}
                style="stroke"
                strokeWidth={edgeStrokeWidth}
              />
              <Image image={image} rect={imageRect} fit="fill" sampling={SAMPLING} />
            </Group>
          </Group>
        )}
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  print: { transform: [{ rotate: '-2deg' }] },
})
