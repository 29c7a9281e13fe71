import {
  createPicture,
  DashPathEffect,
  Group,
  Picture,
  Points,
  Rect,
} from '@shopify/react-native-skia'
import { useMemo, type JSX } from 'react'
import { useDerivedValue, type SharedValue } from 'react-native-reanimated'

import type { Bounds } from '@/domain/room-bounds'
import { CORNERS, getCornerPoint, getSelectionFrame } from '@/domain/room-hit-testing'
import { layOutLabels } from '@/domain/room-labels'
import { ROOM_CANVAS_SIZE, type Shape } from '@/domain/schemas'
import { drawLabel, getShapePicture } from '@/rendering/room'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'
import { sizes } from '@/theme/tokens'

import type { DragPreview } from './use-editor-gesture'

interface DragLayerProps {
  fonts: FontSet
  shapes: readonly Shape[]
  selectedShape: Shape | undefined
  hasHandles: boolean
  revision: number
  preview: SharedValue<DragPreview | null>
  /** Points per canvas unit. */
  scale: number
}

const HANDLE_SIZE = 16
const OUTLINE_WIDTH = 2
const DASH_LENGTH = 5
const CANVAS_SIZE = { width: ROOM_CANVAS_SIZE, height: ROOM_CANVAS_SIZE }
const OFFSCREEN_BOUNDS: Bounds = { x: -ROOM_CANVAS_SIZE, y: -ROOM_CANVAS_SIZE, w: 0, h: 0 }

/** Follows the drag of `shape`, or of new walls for null. */
function useDraggedBounds(
  { preview, revision }: DragLayerProps,
  shape: Shape | null
): Readonly<SharedValue<Bounds>> {
  const shapeId = shape?.id ?? null
  const committedBounds = shape ?? OFFSCREEN_BOUNDS
  return useDerivedValue(() => {
    const current = preview.get()
    const isDragged = current?.revision === revision && current.shapeId === shapeId
    return isDragged ? current.bounds : committedBounds
  })
}

function DrawnWalls(props: DragLayerProps): JSX.Element {
  const bounds = useDraggedBounds(props, null)
  const rect = useDerivedValue(() => {
    const { x, y, w, h } = bounds.get()
    return { x, y, width: w, height: h }
  })
  const strokeWidth = OUTLINE_WIDTH / props.scale
  return (
    <>
      <Rect rect={rect} color={paperColors.coral} opacity={0.12} />
      <Rect rect={rect} color={paperColors.coral} style="stroke" strokeWidth={strokeWidth} />
    </>
  )
}

/** Stretches the shape's recorded lines during a drag; they are sketched again after it. */
function DraggedShape({ shape, ...props }: DragLayerProps & { shape: Shape }): JSX.Element {
  const bounds = useDraggedBounds(props, shape)
  const transform = useDerivedValue(() => {
    const { x, y, w, h } = bounds.get()
    return [
      { translateX: x },
      { translateY: y },
      { scaleX: w / Math.max(shape.w, 1) },
      { scaleY: h / Math.max(shape.h, 1) },
    ]
  })
  return (
    <Group transform={transform}>
      <Picture picture={getShapePicture(shape)} />
    </Group>
  )
}

function Selection({ shape, ...props }: DragLayerProps & { shape: Shape }): JSX.Element {
  const { fonts, shapes, scale, hasHandles } = props
  const touchSize = sizes.touchTarget / scale
  const bounds = useDraggedBounds(props, shape)
  const labelPicture = useMemo(
    () =>
      createPicture(canvas => drawLabel(canvas, fonts, shape, layOutLabels(shapes)), CANVAS_SIZE),
    [fonts, shape, shapes]
  )
  const labelTransform = useDerivedValue(() => [
    { translateX: bounds.get().x - shape.x },
    { translateY: bounds.get().y - shape.y },
  ])
  const frame = useDerivedValue(() => {
    const { x, y, w, h } = getSelectionFrame(bounds.get(), touchSize)
    return { x, y, width: w, height: h }
  })
  const handles = useDerivedValue(() =>
    CORNERS.map(corner => getCornerPoint(getSelectionFrame(bounds.get(), touchSize), corner))
  )
  return (
    <>
      <Group transform={labelTransform}>
        <Picture picture={labelPicture} />
      </Group>
      <Group color={paperColors.coral} style="stroke">
        <Rect rect={frame} strokeWidth={OUTLINE_WIDTH / scale}>
          <DashPathEffect intervals={[DASH_LENGTH / scale, DASH_LENGTH / scale]} />
        </Rect>
        {hasHandles && (
          <Group strokeCap="round">
            <Points points={handles} mode="points" strokeWidth={HANDLE_SIZE / scale} />
            <Points
              points={handles}
              mode="points"
              color={paperColors.white}
              strokeWidth={(HANDLE_SIZE - 2 * OUTLINE_WIDTH) / scale}
            />
          </Group>
        )}
      </Group>
    </>
  )
}

/** The Skia nodes that follow a finger. Skia renders them in a tree that has no React context. */
export function DragLayer(props: DragLayerProps): JSX.Element {
  const { selectedShape, revision, scale } = props
  // The key gives each edit new derived values, which are right from their first frame.
  return (
    <Group key={`${revision}:${selectedShape?.id}`} transform={[{ scale }]}>
      {selectedShape && <DraggedShape {...props} shape={selectedShape} />}
      {selectedShape && <Selection {...props} shape={selectedShape} />}
      <DrawnWalls {...props} />
    </Group>
  )
}
