import fc from 'fast-check'

import { createLog, createRoom } from '../../../testing/library'
import { createLogOnShape, createShape } from '../../../testing/shapes'
import { indexRoomShapes } from '../log-anchors'
import { createSpotIndex, rankSpots } from '../roam-spots'
import { createRectShape } from '../room-shapes'

const sofa = createShape()
const coordinate = fc.integer({ min: 0, max: 1000 })

function rankLogs(logs, shapes = [sofa]) {
  const { spots, visits } = createSpotIndex(indexRoomShapes(createRoom({ shapes })), logs)
  return rankSpots(spots, visits)
}

test('counts every log in exactly one spot', () => {
  const logs = fc.array(fc.record({ x: coordinate, y: coordinate }).map(createLog))
  fc.assert(
    fc.property(logs, list => {
      expect(rankLogs(list).reduce((sum, spot) => sum + spot.logCount, 0)).toBe(list.length)
    })
  )
})

test('makes one spot of floor logs within 100 units, wherever they are', () => {
  const corner = fc.integer({ min: 0, max: 900 })
  const offset = fc.integer({ min: 0, max: 100 })
  const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1 })
  fc.assert(
    fc.property(corner, corner, offsets, (left, top, list) => {
      expect(rankLogs(list.map(([x, y]) => createLog({ x: left + x, y: top + y })))).toHaveLength(1)
    })
  )
})

test('counts both ends of a sofa as one spot, centered on its logs', () => {
  const logs = [110, 390].map(x => createLogOnShape(sofa, { x, y: 200 }))

  expect(rankLogs(logs)).toMatchObject([{ logCount: 2, center: { x: 250, y: 200 } }])
})

test('splits the floor of labeled outer walls into spots', () => {
  const walls = { ...createRectShape('walls', { x: 0, y: 0, w: 1000, h: 1000 }), label: 'Home' }
  const logs = [100, 800, 810].map(x => createLogOnShape(walls, { x, y: 800 }))

  expect(rankLogs(logs, [walls])).toMatchObject([
    { furnitureId: null, logCount: 2, weight: 1 },
    { furnitureId: null, logCount: 1, weight: 0.5 },
  ])
})

test.each([
  [['05:00', '08:00', '11:59'], 'morning'],
  [['12:00', '13:00', '16:59', '08:00'], 'afternoon'],
  [['17:00', '19:00', '21:59', '08:00', '09:00'], 'evening'],
  [['22:00', '00:30', '04:59'], 'night'],
  [['08:00', '09:00'], null],
  [['08:00', '09:00', '10:00', '18:00', '19:00', '20:00'], null],
])('gives the written times %j the usual period %s', (times, expected) => {
  const logs = times.map(time => createLog({ loggedAt: `2025-03-05T${time}:00+09:00` }))

  expect(rankLogs(logs)[0].usualPeriod).toBe(expected)
})
