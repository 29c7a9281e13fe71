import { useMemo, useState } from 'react'

import { getRoomLogs } from '@/domain/library'
import {
  clampRange,
  extendRange,
  filterLogsByDateRange,
  getLogSpan,
  openRangeEnds,
  sortLogsByDay,
  UNBOUNDED_RANGE,
  type DayRange,
} from '@/domain/roam-days'
import type { RoamLog } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'

interface LogFilter {
  logs: readonly RoamLog[]
  filteredLogs: readonly RoamLog[]
  /** From the first log to today. */
  span: DayRange
  range: DayRange
  setRange: (range: DayRange) => void
  includeDay: (timestamp: string) => void
}

/** Filters a room's logs by a date range, which starts with every day. */
export function useLogFilter(roomId: string, today: string): LogFilter {
  const storedLogs = useAppState(state => getRoomLogs(state.library, roomId))
  const logs = useMemo(() => sortLogsByDay(storedLogs), [storedLogs])
  const span = useMemo(() => getLogSpan(logs, today), [logs, today])
  const [chosenRange, setChosenRange] = useState(UNBOUNDED_RANGE)
  const range = useMemo(() => clampRange(chosenRange, span), [chosenRange, span])
  const filteredLogs = useMemo(() => filterLogsByDateRange(logs, range), [logs, range])

  function setRange(newRange: DayRange): void {
    // The slider reports every finger movement, most of them within one day.
    if (newRange.startDay === range.startDay && newRange.endDay === range.endDay) return
    setChosenRange(openRangeEnds(newRange, span))
  }

  const includeDay = (timestamp: string): void =>
    setChosenRange(current => extendRange(current, timestamp))

  return { logs, filteredLogs, span, range, setRange, includeDay }
}
