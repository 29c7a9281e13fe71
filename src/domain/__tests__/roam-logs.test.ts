import fc from 'fast-check'

import { createLog } from '../../../testing/library'
import { createShape } from '../../../testing/shapes'
import { mergeSorted } from '../record-lists'
import {
  createExactRange,
  createHistogram,
  filterLogsByDateRange,
  getLogSpan,
  getPresetRange,
} from '../roam-days'
import { createLogDots, listLogsNear } from '../roam-dots'
import { createLogRows } from '../roam-rows'
import { getDistance } from '../room-bounds'
import { createShapeIndex, findShapeAt, getShapePoint } from '../room-shape-index'
import { createRectShape } from '../room-shapes'
import { getEpochDay, getEpochDayDate } from '../timestamps'

const TODAY = '2025-03-10'
const DOT_DIAMETER = 72

const coordinate = fc.integer({ min: 0, max: 1000 })
const epochDay = fc.oneof(
  fc.integer({ min: 20_150, max: 20_160 }),
  fc.integer({ min: 15_000, max: 20_160 })
)
const log = fc
  .tuple(coordinate, coordinate, epochDay, fc.constantFrom('00:30:00+13:00', '23:30:00-08:00'))
  .map(([x, y, day, time]) => createLog({ x, y, loggedAt: `${getEpochDayDate(day)}T${time}` }))
const storedLogs = fc
  .array(log, { maxLength: 100, size: 'max' })
  .map(logs => mergeSorted([], logs, ({ loggedAt }) => loggedAt))

const listIds = logs => logs.map(({ id }) => id).sort()

test('filters by the day written in each timestamp', () => {
  fc.assert(
    fc.property(storedLogs, epochDay, epochDay, (logs, startDay, endDay) => {
      const expected = logs.filter(
        ({ loggedAt }) => getEpochDay(loggedAt) >= startDay && getEpochDay(loggedAt) <= endDay
      )
      const actual = filterLogsByDateRange(logs, { startDay, endDay })
      expect(listIds(actual)).toEqual(listIds(expected))
    })
  )
})

test.each([
  ['today', '2025-03-10'],
  ['week', '2025-03-04'],
  ['month', '2025-02-09'],
])('starts the preset %s on %s', (preset, date) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ startDay: getEpochDay(date), endDay: Infinity })
})

test('takes exact dates in either order', () => {
  expect(createExactRange('2025-03-05', '2025-03-01', TODAY)).toEqual({
    startDay: getEpochDay('2025-03-01'),
    endDay: getEpochDay('2025-03-05'),
  })
})

test('counts every log once in the histogram', () => {
  fc.assert(
    fc.property(storedLogs, logs => {
      const bins = createHistogram(logs, getLogSpan(logs, TODAY))
      expect(bins.reduce((sum, bin) => sum + bin.logCount, 0)).toBe(logs.length)
    })
  )
})

test('limits the histogram of 20 years to 45 bins', () => {
  expect(createHistogram([], { startDay: 0, endDay: 7300 })).toHaveLength(45)
})

test('lists rows newest first under one heading per day', () => {
  const logs = ['2025-03-08T09:00:00Z', '2025-03-09T09:00:00Z', '2025-03-09T10:00:00Z'].map(
    (loggedAt, index) => createLog({ id: `log ${index}`, loggedAt })
  )

  const keys = createLogRows(logs, 10).map(row => row.key)

  expect(keys).toEqual(['2025-03-09', 'log 2', 'log 1', '2025-03-08', 'log 0'])
})

test('puts every log in exactly one dot', () => {
  fc.assert(
    fc.property(storedLogs, logs => {
      const dotLogs = createLogDots(logs, DOT_DIAMETER).flatMap(dot => dot.logGroups.flat())
      expect(listIds(dotLogs)).toEqual(listIds(logs))
    })
  )
})

test('leaves no two dots overlapping', () => {
  fc.assert(
    fc.property(storedLogs, logs => {
      const dots = createLogDots(logs, DOT_DIAMETER)
      return dots.every((dot, index) =>
        dots.slice(0, index).every(other => getDistance(dot, other) >= DOT_DIAMETER)
      )
    })
  )
})

test('keeps two logs apart when their dots only touch', () => {
  const logs = [createLog({ x: 100 }), createLog({ x: 100 + DOT_DIAMETER })]

  expect(createLogDots(logs, DOT_DIAMETER)).toHaveLength(2)
})

test('lists the logs of every dot near a point, newest first', () => {
  const logs = [460, 900, 540].map(x => createLog({ x }))

  expect(listLogsNear(logs, { x: 500, y: 500 }, DOT_DIAMETER, 60)).toEqual([logs[2], logs[0]])
})

describe('with a plant on the center of a sofa, inside unlabeled walls', () => {
  const sofa = createShape()
  const plant = createShape({ stampType: 'plant', x: 200, y: 120, w: 100, h: 100 })
  const walls = createRectShape('walls', { x: 0, y: 0, w: 1000, h: 1000 })
  const index = createShapeIndex([plant, sofa, walls])
  const plantPoint = { x: 250, y: 170 }
  const floorPoint = { x: 1000, y: 1000 }

  test('finds the smallest shape under a point', () => {
    expect(findShapeAt(index, plantPoint)).toBe(plant)
  })

  test('finds no shape on the floor', () => {
    expect(findShapeAt(index, floorPoint)).toBeUndefined()
  })

  test('returns a point of the sofa that the plant does not cover', () => {
    expect(findShapeAt(index, getShapePoint(index, sofa))).toBe(sofa)
  })
})
