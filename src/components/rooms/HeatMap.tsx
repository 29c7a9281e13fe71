import type { SkCanvas } from '@shopify/react-native-skia'
import { useCallback, useMemo, type JSX } from 'react'
import { PixelRatio } from 'react-native'

import type { RankedSpot } from '@/domain/roam-spots'
import { ROOM_CANVAS_SIZE, type Shape } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { createRoomImage } from '@/rendering/room'
import { drawHeatMap } from '@/rendering/room-heat'

import { PawDot } from './PawDot'
import { SkiaPicture } from '../ui/SkiaPicture'

interface HeatMapProps {
  shapes: readonly Shape[]
  /** Most visited first. */
  spots: readonly RankedSpot[]
  side: number
}

const TOP_SPOT_DOT_SIZE = 20

/** The layout is one bitmap, so a slider step records only the heat. A paw marks the first spot. */
export function HeatMap({ shapes, spots, side }: HeatMapProps): JSX.Element {
  const { fonts } = useAppContext()
  const roomImage = useMemo(
    () => createRoomImage(fonts, shapes, PixelRatio.getPixelSizeForLayoutSize(side)),
    [fonts, shapes, side]
  )
  const draw = useCallback(
    (canvas: SkCanvas) => drawHeatMap(canvas, roomImage, spots, side),
    [roomImage, side, spots]
  )
  const scale = side / ROOM_CANVAS_SIZE
  const center = spots[0]?.center
  return (
    <>
      <SkiaPicture width={side} height={side} draw={draw} />
      {center && (
        <PawDot
          testID="favorite-dot"
          x={center.x * scale}
          y={center.y * scale}
          size={TOP_SPOT_DOT_SIZE}
        />
      )}
    </>
  )
}
