import { clampValue } from './geometry'
import { findPartitionIndex } from './record-lists'
import type { RoamLog } from './schemas'
import { getEpochDay } from './timestamps'

/** Epoch days, both inclusive. */
export interface DayRange {
  startDay: number
  endDay: number
}

export interface HistogramBin extends DayRange {
  logCount: number
}

/** An infinite end follows the span as logs are added and days pass. */
export const UNBOUNDED_RANGE: DayRange = { startDay: -Infinity, endDay: Infinity }

export const RANGE_PRESETS = ['today', 'week', 'month', 'all'] as const

type RangePreset = (typeof RANGE_PRESETS)[number]
type TimedItem = Pick<RoamLog, 'loggedAt'>

const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30, all: Infinity }
const MAX_BIN_COUNT = 45

export function getPresetRange(preset: RangePreset, today: string): DayRange {
  return { startDay: getEpochDay(today) - PRESET_DAY_COUNTS[preset] + 1, endDay: Infinity }
}

/** Takes two `YYYY-MM-DD` dates in either order. A range that ends today has no end. */
export function createExactRange(firstDate: string, secondDate: string, today: string): DayRange {
  const days = [getEpochDay(firstDate), getEpochDay(secondDate)]
  const endDay = Math.max(...days)
  return { startDay: Math.min(...days), endDay: endDay >= getEpochDay(today) ? Infinity : endDay }
}

/** Returns the range that covers every log and `today`. */
export function getLogSpan(logs: readonly RoamLog[], today: string): DayRange {
  const days = [logs[0]?.loggedAt, logs.at(-1)?.loggedAt].map(date => getEpochDay(date ?? today))
  const todayDay = getEpochDay(today)
  return { startDay: Math.min(...days, todayDay), endDay: Math.max(...days, todayDay) }
}

export function clampRange(range: DayRange, span: DayRange): DayRange {
  return {
    startDay: clampValue(range.startDay, span.startDay, span.endDay),
    endDay: clampValue(range.endDay, span.startDay, span.endDay),
  }
}

/** Replaces the infinite ends of `range` with those of `span`. */
export function resolveRange({ startDay, endDay }: DayRange, span: DayRange): DayRange {
  return {
    startDay: startDay === -Infinity ? Math.min(span.startDay, endDay) : startDay,
    endDay: endDay === Infinity ? Math.max(span.endDay, startDay) : endDay,
  }
}

/** Makes each end of `range` that touches the same end of `span` infinite. */
export function openRangeEnds(range: DayRange, span: DayRange): DayRange {
  return {
    startDay: range.startDay <= span.startDay ? -Infinity : range.startDay,
    endDay: range.endDay >= span.endDay ? Infinity : range.endDay,
  }
}

export function extendRange(range: DayRange, timestamp: string): DayRange {
  const day = getEpochDay(timestamp)
  return { startDay: Math.min(range.startDay, day), endDay: Math.max(range.endDay, day) }
}

function countLogsBefore(logs: readonly TimedItem[], epochDay: number): number {
  return findPartitionIndex(logs, log => getEpochDay(log.loggedAt) < epochDay)
}

/** `logs` is sorted by written day, as the library keeps it. */
export function filterLogsByDateRange<T extends TimedItem>(
  logs: readonly T[],
  range: DayRange
): T[] {
  return logs.slice(countLogsBefore(logs, range.startDay), countLogsBefore(logs, range.endDay + 1))
}

/** Returns one bin per day, or bins of equally many days for a long `span`, oldest first. */
export function createHistogram(logs: readonly RoamLog[], span: DayRange): HistogramBin[] {
  const dayCount = span.endDay - span.startDay + 1
  const daysPerBin = Math.ceil(dayCount / MAX_BIN_COUNT)
  const binCount = Math.ceil(dayCount / daysPerBin)
  return Array.from({ length: binCount }, (_, index) => {
    const endDay = span.endDay - (binCount - 1 - index) * daysPerBin
    const startDay = endDay - daysPerBin + 1
    const logCount = countLogsBefore(logs, endDay + 1) - countLogsBefore(logs, startDay)
    return { startDay, endDay, logCount }
  })
}
