import fc from 'fast-check'

import { createLog, createRoom } from '../../../testing/library'
import { createLogOnShape, createShape } from '../../../testing/shapes'
import { createShapeNames, createSpotTitles, getLogName, getUnusedRoomName } from '../room-names'

const listNames = fields => [...createShapeNames(createRoom(fields)).values()]

test('tells two unlabeled sofas apart by where they are', () => {
  const shapes = [createShape(), createShape({ x: 650, y: 800 })]

  expect(listNames({ shapes })).toEqual(['Sofa (top left)', 'Sofa (bottom right)'])
})

test('gives any number of sofas distinct names', () => {
  const coordinate = fc.integer({ min: 0, max: 700 })
  const sofas = fc.array(fc.record({ x: coordinate, y: coordinate }).map(createShape))
  fc.assert(fc.property(sofas, shapes => new Set(listNames({ shapes })).size === shapes.length))
})

test('marks a removed sofa once another one replaces it', () => {
  const fields = { shapes: [createShape()], removedShapes: [createShape()] }

  expect(listNames(fields)).toEqual(['Sofa', 'Sofa (removed)'])
})

test('names a log after the current label of its furniture', () => {
  const sofa = createShape()
  const names = createShapeNames(createRoom({ shapes: [{ ...sofa, label: 'nap corner' }] }))

  expect(getLogName(names, createLogOnShape(sofa, { x: 200, y: 200 }))).toBe('nap corner')
})

test('names a log after its own anchor when the room lacks the shape', () => {
  const log = createLogOnShape(createShape({ label: 'nap corner' }), { x: 200, y: 200 })

  expect(getLogName(createShapeNames(createRoom()), log)).toBe('nap corner')
})

test('names a spot on the floor after the furniture beside it', () => {
  const spot = { key: 'floor', furnitureId: null, lastLog: createLog({ x: 200, y: 300 }) }

  const titles = createSpotTitles(createRoom({ shapes: [createShape()] }), [spot])

  expect(titles.get('floor')).toBe('Floor by the sofa')
})

test.each([
  [[], undefined, 'Our home'],
  [['Room 2'], undefined, 'Room 3'],
  [['Our home', 'room 3'], undefined, 'Room 4'],
  [['Our home'], 'Attic', 'Attic'],
  [['Our home'], 'Our home', 'Room 2'],
])('beside the rooms %j, and preferring %s, names a room %s', (names, preferredName, expected) => {
  const rooms = names.map(name => createRoom({ name }))

  expect(getUnusedRoomName(rooms, preferredName)).toBe(expected)
})
