import { useMemo, type JSX } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Point } from '@/domain/geometry'
import { createLogDots } from '@/domain/roam-dots'
import type { RankedSpot } from '@/domain/roam-spots'
import { CANVAS_BOUNDS, containsPoint } from '@/domain/room-bounds'
import { ROOM_CANVAS_SIZE, type RoamLog, type Room } from '@/domain/schemas'
import { strings } from '@/i18n/strings'

import { HeatMap } from './HeatMap'
import { PAW_DOT_SIZE, PawDot } from './PawDot'
import { RoomImage } from './RoomImage'
import { RoomPaper } from './RoomPaper'

interface RoomMapProps {
  room: Room
  /** Oldest first. */
  logs: readonly RoamLog[]
  /** With spots the map shows their heat instead of the dots of `logs`. */
  spots: readonly RankedSpot[] | null
  side: number
  /** The point whose sheet is open, in canvas units. */
  activePoint: Point | null
  onPress: (point: Point) => void
}

const ACTIVE_DOT_SIZE = 34
/** A touch that travels more points is a scroll. */
const MAX_TAP_DISTANCE = 12
/** The default of 500 ms would ignore a long press. */
const MAX_TAP_DURATION_MS = 60_000

function DotMap({ room, logs, side }: Pick<RoomMapProps, 'room' | 'logs' | 'side'>): JSX.Element {
  const scale = side / ROOM_CANVAS_SIZE
  const dots = useMemo(() => createLogDots(logs, PAW_DOT_SIZE / scale), [logs, scale])
  return (
    <>
      <RoomImage room={room} side={side} />
      {dots.map(({ x, y, logCount }, index) => (
        // Keyed by index, so that a slider step moves views instead of mounting new ones.
        <PawDot key={index} testID="log-dot" x={x * scale} y={y * scale} logCount={logCount} />
      ))}
    </>
  )
}

export function RoomMap(props: RoomMapProps): JSX.Element {
  const { room, logs, spots, side, activePoint, onPress } = props
  const scale = side / ROOM_CANVAS_SIZE

  const handleTap = ({ x, y }: Point, isSuccessful: boolean): void => {
    const point = { x: Math.round(x / scale), y: Math.round(y / scale) }
    if (isSuccessful && containsPoint(CANVAS_BOUNDS, point)) onPress(point)
  }
  const tap = Gesture.Tap()
    .withTestId('room-map')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(handleTap)

  return (
    <GestureDetector gesture={tap}>
      <RoomPaper
        side={side}
        testID="room-map"
        accessible
        role="img"
        aria-label={strings.rooms.view.formatMapLabel(room.name, logs.length)}
      >
        {spots ? (
          <HeatMap shapes={room.shapes} spots={spots} side={side} />
        ) : (
          <DotMap room={room} logs={logs} side={side} />
        )}
        {activePoint && (
          <PawDot x={activePoint.x * scale} y={activePoint.y * scale} size={ACTIVE_DOT_SIZE} />
        )}
      </RoomPaper>
    </GestureDetector>
  )
}
