import isEqual from 'fast-deep-equal'
import { useMemo, useState } from 'react'

import { getRoomLogs } from '@/domain/library'
import { indexRoomShapes, resolveLogPosition } from '@/domain/log-anchors'
import {
  extendRange,
  filterLogsByDateRange,
  getLogSpan,
  UNBOUNDED_RANGE,
  type DayRange,
} from '@/domain/roam-days'
import type { RoamLog, Room } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'

export interface LogFilter {
  /** Oldest first, with resolved positions. */
  logs: readonly RoamLog[]
  filteredLogs: readonly RoamLog[]
  /** From the first log to today. */
  span: DayRange
  /** As the user chose it: an end can be infinite, or outside `span`. */
  range: DayRange
  setRange: (range: DayRange) => void
  /** Moves an end of the range only when `timestamp` is beyond it. Returns the undo of that. */
  includeDay: (timestamp: string) => () => void
}

/** Filters a room's logs by a date range, which starts with every day. */
export function useLogFilter(room: Room, today: string): LogFilter {
  const storedLogs = useAppState(state => getRoomLogs(state.library, room.id))
  const logs = useMemo(() => {
    const shapesById = indexRoomShapes(room)
    return storedLogs.map(log => resolveLogPosition(shapesById, log))
  }, [room, storedLogs])
  const span = useMemo(() => getLogSpan(logs, today), [logs, today])
  const [range, setRange] = useState(UNBOUNDED_RANGE)
  const filteredLogs = useMemo(() => filterLogsByDateRange(logs, range), [logs, range])

  function includeDay(timestamp: string): () => void {
    const extendedRange = extendRange(range, timestamp)
    setRange(extendedRange)
    return () => setRange(current => (isEqual(current, extendedRange) ? range : current))
  }

  return { logs, filteredLogs, span, range, setRange, includeDay }
}
