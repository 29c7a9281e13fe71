import { useMemo } from 'react'

import { indexRoomShapes } from '@/domain/log-anchors'
import { filterLogsByDateRange } from '@/domain/roam-days'
import { createSpotIndex, rankSpots, type RankedSpot } from '@/domain/roam-spots'
import type { Room } from '@/domain/schemas'
import { createSpotTitles } from '@/i18n/room-names'

import type { LogFilter } from './use-log-filter'

export interface TitledSpot extends RankedSpot {
  title: string
  /** True for furniture that the drawing no longer has. */
  isRemoved: boolean
}

/** Ranks the spots of the filtered logs. It does no work, and returns null, unless `isEnabled`. */
export function useRankedSpots(
  room: Room,
  { logs, range }: LogFilter,
  isEnabled: boolean
): TitledSpot[] | null {
  const index = useMemo(() => {
    if (!isEnabled) return null
    const { spots, visits } = createSpotIndex(indexRoomShapes(room), logs)
    const shapeIds = new Set(room.shapes.map(shape => shape.id))
    return { spots, visits, shapeIds, titles: createSpotTitles(room, spots) }
  }, [isEnabled, logs, room])

  return useMemo(() => {
    if (!index) return null
    const { spots, visits, shapeIds, titles } = index
    return rankSpots(spots, filterLogsByDateRange(visits, range)).map(spot => ({
      ...spot,
      title: titles.get(spot.key) ?? '',
      isRemoved: spot.furnitureId !== null && !shapeIds.has(spot.furnitureId),
    }))
  }, [index, range])
}
