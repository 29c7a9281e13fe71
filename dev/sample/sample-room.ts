import { set } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'

import { createLogAnchor } from '@/domain/log-anchors'
import type { RoamLog, Room, Shape, StampType } from '@/domain/schemas'
import { createTimestamp } from '@/domain/timestamps'

import { createSampleId } from './sample-ids'
import { createSeededRandom, getCyclicItem } from '../kitten/seeded-random'

type Bounds = Pick<Shape, 'x' | 'y' | 'w' | 'h'>
type Stamp = Bounds & Partial<Pick<Shape, 'label' | 'rotationDegrees'>> & { stampType: StampType }

const ROOM_ID = createSampleId('room', 0)
const ROOM_AGE_DAYS = 22

const WALLS: Bounds[] = [
  { x: 60, y: 70, w: 540, h: 860 },
  { x: 600, y: 70, w: 340, h: 500 },
  { x: 600, y: 570, w: 340, h: 360 },
]

const STAMPS = {
  window: { stampType: 'window', x: 190, y: 50, w: 280, h: 40, label: 'sunny window' },
  plant: { stampType: 'plant', x: 490, y: 100, w: 100, h: 100 },
  sofa: { stampType: 'sofa', x: 150, y: 290, w: 340, h: 140 },
  table: { stampType: 'table', x: 230, y: 480, w: 180, h: 140 },
  catTree: { stampType: 'catTree', x: 90, y: 730, w: 140, h: 170 },
  cardboardBox: { stampType: 'cardboardBox', x: 800, y: 600, w: 120, h: 100 },
  foodBowl: { stampType: 'foodBowl', x: 630, y: 600, w: 80, h: 80 },
  door: { stampType: 'door', x: 420, y: 810, w: 120, h: 120 },
  bed: { stampType: 'bed', x: 680, y: 100, w: 220, h: 290, label: 'our bed' },
  litter: { stampType: 'litter', x: 790, y: 780, w: 120, h: 120, label: 'litter' },
} satisfies Partial<Record<StampType, Stamp>>

type SampleStampType = keyof typeof STAMPS

/** The stamps of consecutive logs, newest first. The window is the most frequent. */
// prettier-ignore
const VISITED_STAMP_TYPES: [SampleStampType, ...SampleStampType[]] = [
  'window', 'sofa', 'bed', 'window', 'catTree', 'table', 'bed', 'window', 'sofa', 'litter', 'window',
  'plant', 'door',
]

/** The hour of the logs before today, for the stamps that have a usual time. */
const USUAL_HOURS: Partial<Record<StampType, number>> = { window: 8, sofa: 19 }

const NOTES_BY_LOG_INDEX: Record<number, string> = {
  0: 'Watching the pigeons',
  2: 'Asleep on my sweater',
  5: 'Knows the table is off limits',
  11: 'Nibbling the leaves again',
  12: 'Waiting for us to come home',
  17: 'Made it to the very top',
  27: 'Kneading the blanket',
}

const TODAY_LOG_AGES_MINUTES = [29, 121]
/** Starts with yesterday. */
const DAILY_LOG_COUNTS = [3, 2, 1, 4, 2, 1, 2, 3, 1, 0, 2, 4, 2, 1, 3, 1, 2, 2, 1, 2]
const LAST_LOG_HOUR = 20
const LOG_INTERVAL_HOURS = 4

const SHAPES = [
  ...WALLS.map(bounds => ({ kind: 'rect' as const, stampType: null, ...bounds })),
  ...Object.values<Stamp>(STAMPS).map(stamp => ({ kind: 'stamp' as const, ...stamp })),
].map((shape, index): Shape => ({
  id: createSampleId('shape', index),
  rotationDegrees: 0,
  label: null,
  ...shape,
}))

export function createSampleRoom(catId: string, now: Date): Room {
  const createdAt = createTimestamp(subDays(now, ROOM_AGE_DAYS))
  const timestamps = { createdAt, updatedAt: createdAt }
  return { id: ROOM_ID, catId, name: 'Our home', shapes: SHAPES, removedShapes: [], ...timestamps }
}

/** Returns times in the three weeks before `now`. */
function listLogTimes(now: Date): Date[] {
  const getRandomValue = createSeededRandom(1)
  const todayTimes = TODAY_LOG_AGES_MINUTES.map(ageMinutes => subMinutes(now, ageMinutes))
  const earlierTimes = DAILY_LOG_COUNTS.flatMap((logCount, dayIndex) =>
    Array.from({ length: logCount }, (_, logIndex) =>
      set(subDays(now, dayIndex + 1), {
        hours: LAST_LOG_HOUR - logIndex * LOG_INTERVAL_HOURS - Math.floor(getRandomValue(0, 3)),
        minutes: Math.floor(getRandomValue(0, 60)),
      })
    )
  )
  return [...todayTimes, ...earlierTimes]
}

/** Returns the logs of the sample room. Each lies inside a stamp. */
export function createSampleLogs(now: Date): RoamLog[] {
  const getRandomValue = createSeededRandom(2)
  return listLogTimes(now).map((listedTime, index) => {
    const stampType = getCyclicItem(VISITED_STAMP_TYPES, index)
    const isToday = index < TODAY_LOG_AGES_MINUTES.length
    const time = isToday ? listedTime : set(listedTime, { hours: USUAL_HOURS[stampType] })
    const { x, y, w, h } = STAMPS[stampType]
    const point = {
      x: Math.round(x + w * getRandomValue(0.15, 0.85)),
      y: Math.round(y + h * getRandomValue(0.3, 0.8)),
    }
    const stamp = SHAPES.find(shape => shape.stampType === stampType)
    return {
      id: createSampleId('log', index),
      roomId: ROOM_ID,
      ...point,
      anchor: createLogAnchor(stamp, point),
      loggedAt: createTimestamp(time),
      updatedAt: createTimestamp(time),
      note: NOTES_BY_LOG_INDEX[index] ?? null,
    }
  })
}
