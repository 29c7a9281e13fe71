import {
  Blur,
  Canvas,
  createPicture,
  FilterMode,
  Group,
  Image,
  ImageShader,
  MipmapMode,
  Picture,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia'
import { useEffect, useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { createAlignment, getAlignmentTransform } from '@/domain/alignment'
import type { Size } from '@/domain/geometry'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { EXTENSION_BLUR_SIGMA } from '@/rendering/photo'
import { drawPrintFrame } from '@/rendering/print'
import { getPrintLayout } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'

import type { AlignmentDraft } from './use-alignment-draft'

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear }

interface AlignmentPreviewProps {
  /** Null while loading. The preview disposes it. */
  image: SkImage | null
  imageSize: Size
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
  const { liveEyePoints, isScaleMatched, rotationDegrees } = draft
  const { width: imageWidth, height: imageHeight } = props.imageSize
  const { fonts } = useAppContext()
  const { frame, photo: bounds } = useMemo(() => getPrintLayout(width), [width])
  const framePicture = useMemo(
    () =>
      createPicture(canvas =>
        drawPrintFrame(canvas, fonts, { width, caption: { title, date: null } })
      ),
    [fonts, title, width]
  )
  const transform = useDerivedValue(() => {
    const size = { width: imageWidth, height: imageHeight }
    const alignment = createAlignment(liveEyePoints.get(), size, isScaleMatched)
    const result = getAlignmentTransform({ ...size, rotationDegrees, alignment })
    return [
      { translateX: bounds.x + result.target.x * bounds.width },
      { translateY: bounds.y + result.target.y * bounds.height },
      { rotate: (result.rotationDegrees * Math.PI) / 180 },
      { scale: result.scale * bounds.width },
      { translateX: -result.source.x },
      { translateY: -result.source.y },
    ]
  })
  const imageRect = { x: 0, y: 0, width: imageWidth, height: imageHeight }

  return (
    <View accessible role="img" aria-label={strings.alignment.preview} style={styles.print}>
      <Canvas style={{ width, height: frame.height }}>
        <Picture picture={framePicture} />
        <Rect rect={bounds} color={paperColors.photoPlaceholder} />
        {image && (
          <Group clip={bounds}>
            <ImageDisposer image={image} />
            <Rect x={-width} y={-width} width={3 * width} height={3 * width}>
              <ImageShader image={image} tx="clamp" ty="clamp" transform={transform} />
              <Blur blur={EXTENSION_BLUR_SIGMA * bounds.width} />
            </Rect>
            <Group transform={transform}>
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
