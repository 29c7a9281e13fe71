import { createFloorClusters } from './floor-clusters'
import type { Point } from './geometry'
import { getLogFurniture, type ShapesById } from './log-anchors'
import type { RoamLog } from './schemas'

const DAY_PERIODS = ['morning', 'afternoon', 'evening', 'night'] as const

export type DayPeriod = (typeof DAY_PERIODS)[number]

/** One piece of furniture, or one cluster of logs on the floor. */
export interface Spot {
  key: string
  /** Null on the floor. */
  furnitureId: string | null
  lastLog: RoamLog
}

/** What `rankSpots` needs of a log, derived once so that a slider step only adds numbers. */
export interface Visit extends Point {
  loggedAt: string
  spotIndex: number
  periodIndex: number
}

export interface SpotIndex {
  spots: Spot[]
  /** One for each log, in the same order. */
  visits: Visit[]
}

export interface RankedSpot extends Spot {
  logCount: number
  /** `logCount` as a fraction of the first spot's. */
  weight: number
  /** The mean position of the counted logs. */
  center: Point
  usualPeriod: DayPeriod | null
}

/** A period is usual when it has at least this many of a spot's logs, and this share of them. */
const MIN_USUAL_COUNT = 3
const MIN_USUAL_SHARE = 0.6

/** Reads the hour written in `timestamp`, whatever the device's time zone is. */
function getDayPeriod(timestamp: string): DayPeriod {
  const hour = Number(timestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH'.length))
  if (hour < 5 || hour >= 22) return 'night'
  if (hour < 12) return 'morning'
  return hour < 17 ? 'afternoon' : 'evening'
}

function getFurnitureId(shapesById: ShapesById, log: RoamLog): string | null {
  if (!log.anchor) return null
  const isOnFurniture = log.anchor.stampType !== null || getLogFurniture(shapesById, log)
  return isOnFurniture ? log.anchor.shapeId : null
}

/** `logs` is oldest first, with resolved positions. */
export function createSpotIndex(shapesById: ShapesById, logs: readonly RoamLog[]): SpotIndex {
  const getClusterNumber = createFloorClusters(
    logs.filter(log => getFurnitureId(shapesById, log) === null)
  )
  const spots: Spot[] = []
  const indicesByKey = new Map<string, number>()
  const visits = logs.map((log): Visit => {
    const furnitureId = getFurnitureId(shapesById, log)
    const key = furnitureId ?? `floor:${getClusterNumber(log)}`
    const spotIndex = indicesByKey.get(key) ?? spots.length
    indicesByKey.set(key, spotIndex)
    spots[spotIndex] = { key, furnitureId, lastLog: log }
    const periodIndex = DAY_PERIODS.indexOf(getDayPeriod(log.loggedAt))
    return { x: log.x, y: log.y, loggedAt: log.loggedAt, spotIndex, periodIndex }
  })
  return { spots, visits }
}

interface SpotTotals {
  spot: Spot
  logCount: number
  xSum: number
  ySum: number
  periodCounts: number[]
}

function getUsualPeriod({ logCount, periodCounts }: SpotTotals): DayPeriod | null {
  const minCount = Math.max(MIN_USUAL_COUNT, MIN_USUAL_SHARE * logCount)
  return DAY_PERIODS[periodCounts.findIndex(count => count >= minCount)] ?? null
}

/** Returns the spots that have one of `visits`, most visited first. Ties keep their order. */
export function rankSpots(spots: readonly Spot[], visits: readonly Visit[]): RankedSpot[] {
  const allTotals = spots.map((spot): SpotTotals => ({
    spot,
    logCount: 0,
    xSum: 0,
    ySum: 0,
    periodCounts: [0, 0, 0, 0],
  }))
  // This runs for every log on each slider step, where an iterator is slow without a JIT.
  for (let index = 0; index < visits.length; index++) {
    const { x, y, spotIndex, periodIndex } = visits[index] as Visit
    const totals = allTotals[spotIndex] as SpotTotals
    totals.logCount += 1
    totals.xSum += x
    totals.ySum += y
    totals.periodCounts[periodIndex] = (totals.periodCounts[periodIndex] ?? 0) + 1
  }
  const rankedTotals = allTotals
    .filter(totals => totals.logCount > 0)
    .sort((first, second) => second.logCount - first.logCount)
  const maxCount = rankedTotals[0]?.logCount ?? 1
  return rankedTotals.map(totals => ({
    ...totals.spot,
    logCount: totals.logCount,
    weight: totals.logCount / maxCount,
    center: { x: totals.xSum / totals.logCount, y: totals.ySum / totals.logCount },
    usualPeriod: getUsualPeriod(totals),
  }))
}
