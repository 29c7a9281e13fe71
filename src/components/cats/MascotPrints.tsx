import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX } from 'react'
import { useWindowDimensions } from 'react-native'

import { useAppContext } from '@/hooks/use-app-context'
import { drawMascotPrints, MASCOT_PRINTS_SIZE } from '@/rendering/mascot-prints'

import { SkiaPicture } from '../ui/SkiaPicture'

/** The illustration of the mascot growing up. */
export function MascotPrints({ maxWidth = 380 }: { maxWidth?: number }): JSX.Element {
  const { fonts } = useAppContext()
  const windowSize = useWindowDimensions()
  const width = Math.round(Math.min(maxWidth, windowSize.width * 0.96, windowSize.height * 0.45))
  const scale = width / MASCOT_PRINTS_SIZE.width
  const draw = useCallback(
    (canvas: SkCanvas) => {
      canvas.scale(scale, scale)
      drawMascotPrints(canvas, fonts)
    },
    [fonts, scale]
  )
  const height = Math.round(MASCOT_PRINTS_SIZE.height * scale)
  return <SkiaPicture width={width} height={height} draw={draw} />
}
