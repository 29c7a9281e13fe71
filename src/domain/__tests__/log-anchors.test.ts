import fc from 'fast-check'

import { createLog, createRoom } from '../../../testing/library'
import { createLogOnShape, createShape } from '../../../testing/shapes'
import { indexRoomShapes, listRemovedShapes, resolveLogPosition } from '../log-anchors'
import { migrateRecords, VERSION_1_UPDATED_AT } from '../record-migration'
import { selectVersion } from '../record-versions'
import { createRectShape } from '../room-shapes'

const sofa = createShape()
const sofaLog = createLogOnShape(sofa, { x: 130, y: 120 })

function getPosition(log, roomFields) {
  const { x, y } = resolveLogPosition(indexRoomShapes(createRoom(roomFields)), log)
  return { x, y }
}

describe('a log’s position', () => {
  test('is the tapped point while its furniture is unchanged', () => {
    const length = fc.integer({ min: 4, max: 50 }).map(cellCount => cellCount * 10)
    const rotation = fc.constantFrom(0, 90, 180, 270)
    const fraction = fc.double({ min: 0, max: 1, noNaN: true })
    fc.assert(
      fc.property(length, length, rotation, fraction, (w, h, rotationDegrees, position) => {
        const shape = createShape({ w, h, rotationDegrees })
        const point = { x: 100 + Math.round(w * position), y: 100 + Math.round(h * position ** 2) }
        expect(getPosition(createLogOnShape(shape, point), { shapes: [shape] })).toEqual(point)
      })
    )
  })

  test.each([
    ['moves', { x: 500, y: 700 }, { x: 530, y: 720 }],
    ['stretches', { w: 600 }, { x: 160, y: 120 }],
    ['turns', { w: 140, h: 300, rotationDegrees: 90 }, { x: 220, y: 130 }],
  ])('%s with its furniture', (_, changes, expected) => {
    expect(getPosition(sofaLog, { shapes: [{ ...sofa, ...changes }] })).toEqual(expected)
  })

  test('stays inside the canvas beside a window at the edge', () => {
    const window = createShape({ stampType: 'window', h: 40 })
    const log = createLogOnShape(window, { x: 200, y: 85 })

    expect(getPosition(log, { shapes: [{ ...window, y: 0 }] })).toEqual({ x: 200, y: 0 })
  })

  test('stays where removed furniture last stood', () => {
    const removedShapes = [{ ...sofa, x: 500 }]

    expect(getPosition(sofaLog, { removedShapes })).toEqual({ x: 530, y: 120 })
  })

  test('is the tapped point in a version of the room that never had the furniture', () => {
    expect(getPosition(sofaLog, {})).toEqual({ x: 130, y: 120 })
  })

  test('does not stretch with labeled outer walls', () => {
    const walls = { ...createRectShape('walls', { x: 0, y: 0, w: 600, h: 600 }), label: 'Home' }
    const log = createLogOnShape(walls, { x: 300, y: 300 })

    expect(getPosition(log, { shapes: [{ ...walls, w: 1000 }] })).toEqual({ x: 300, y: 300 })
  })
})

test('keeps only the removed shapes that a log refers to', () => {
  const room = createRoom({ shapes: [sofa, createShape()], removedShapes: [createShape()] })

  expect(listRemovedShapes(room, [], [sofaLog, createLog()])).toEqual([sofa])
})

describe('migrating version 1', () => {
  const room = createRoom({ shapes: [sofa] })

  function createVersion1Log(point) {
    const { id, loggedAt, note } = createLog()
    return { id, roomId: room.id, ...point, loggedAt, note }
  }

  const logs = [createVersion1Log({ x: 130, y: 120 }), createVersion1Log({ x: 800, y: 800 })]

  test('anchors each log to what is under it, without raising updatedAt', () => {
    expect(migrateRecords({ rooms: [room], logs }, 1).logs).toEqual([
      { ...logs[0], anchor: sofaLog.anchor, updatedAt: VERSION_1_UPDATED_AT },
      { ...logs[1], anchor: null, updatedAt: VERSION_1_UPDATED_AT },
    ])
  })

  test('leaves migrated logs unchanged, even after their furniture has moved', () => {
    const migrated = migrateRecords({ rooms: [room], logs }, 1)
    const rooms = [{ ...room, shapes: [{ ...sofa, x: 700, y: 750 }] }]

    expect(migrateRecords({ ...migrated, rooms }, 1).logs).toEqual(migrated.logs)
  })

  test.each([[[{ ...room, shapes: 'damaged' }]], [[null]], [undefined]])(
    'leaves a log on the floor when its room is damaged (%#)',
    rooms => {
      expect(migrateRecords({ rooms, logs }, 1).logs[0].anchor).toBeNull()
    }
  )

  test('keeps the length and order of any list of logs', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue()), values => {
        const migrated = migrateRecords({ rooms: [room], logs: [...values, logs[0]] }, 1)
        expect(migrated.logs[values.length].anchor).toEqual(sofaLog.anchor)
      })
    )
  })

  test('reports no conflict between two migrations of a log that differ in their anchors', () => {
    const stored = { ...sofaLog, updatedAt: VERSION_1_UPDATED_AT }

    expect(selectVersion('logs', stored, { ...stored, anchor: null })).toEqual({
      record: stored,
      isConflict: false,
    })
  })
})
