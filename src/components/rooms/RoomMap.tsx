import { useMemo, type JSX } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Point } from '@/domain/geometry'
import { createLogDots, findNearestDot, type LogDot } from '@/domain/roam-dots'
import { CANVAS_BOUNDS, containsPoint } from '@/domain/room-bounds'
import { ROOM_CANVAS_SIZE, type RoamLog, type Room } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { sizes } from '@/theme/tokens'

import { PAW_DOT_SIZE, PawDot } from './PawDot'
import { RoomImage } from './RoomImage'
import { RoomPaper } from './RoomPaper'

interface RoomMapProps {
  room: Room
  /** Oldest first. */
  logs: readonly RoamLog[]
  side: number
  /** The point whose sheet is open, in canvas units. */
  activePoint: Point | null
  onPointPress: (point: Point) => void
  onDotPress: (dot: LogDot) => void
}

const ACTIVE_DOT_SIZE = 34
/** A touch that travels more points is a scroll. */
const MAX_TAP_DISTANCE = 12

export function RoomMap(props: RoomMapProps): JSX.Element {
  const { room, logs, side, activePoint, onPointPress, onDotPress } = props
  const scale = side / ROOM_CANVAS_SIZE
  const dots = useMemo(() => createLogDots(logs, PAW_DOT_SIZE / scale), [logs, scale])

  const handleTap = ({ x, y }: Point, isSuccessful: boolean): void => {
    const point = { x: Math.round(x / scale), y: Math.round(y / scale) }
    if (!isSuccessful || !containsPoint(CANVAS_BOUNDS, point)) return
    const dot = findNearestDot(dots, point, sizes.touchTarget / 2 / scale)
    if (dot) onDotPress(dot)
    else onPointPress(point)
  }
  const tap = Gesture.Tap()
    .withTestId('room-map')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(handleTap)

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <RoomPaper
        side={side}
        accessible
        role="img"
        aria-label={strings.rooms.view.formatMapLabel(room.name, logs.length)}
      >
        <RoomImage room={room} side={side} />
        {dots.map(({ x, y, logCount }, index) => (
          // Keyed by index, so that a slider step moves views instead of mounting new ones.
          <PawDot key={index} testID="log-dot" x={x * scale} y={y * scale} logCount={logCount} />
        ))}
        {activePoint && (
          <PawDot x={activePoint.x * scale} y={activePoint.y * scale} size={ACTIVE_DOT_SIZE} />
        )}
      </RoomPaper>
    </GestureDetector>
  )
}
