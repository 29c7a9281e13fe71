import { createShape } from '../../../testing/shapes'
import { getDragBounds, resizeShape } from '../room-drag'
import { beginShapeDrag, findTouchedShape } from '../room-hit-testing'
import { createRectShape } from '../room-shapes'

const TOUCH_SIZE = 120
const BOTTOM_RIGHT = { isLeft: false, isTop: false }

test('draws a single wall for a nearly straight drag', () => {
  const drag = { type: 'draw', start: { x: 100, y: 100 } }

  expect(getDragBounds(drag, { x: 600, y: 120 })).toEqual({ x: 100, y: 100, w: 500, h: 10 })
})

test('gives a small shape a full touch target over a larger one', () => {
  const smallShape = createShape({ x: 180, y: 150, w: 40, h: 40 })
  const shapes = [smallShape, createShape()]

  expect(findTouchedShape(shapes, { x: 255, y: 170 }, TOUCH_SIZE)).toBe(smallShape)
})

test('moves a small selected shape from its center, although its handles are close', () => {
  const shape = createShape({ x: 180, y: 180, w: 40, h: 40 })

  expect(beginShapeDrag([shape], shape, { x: 240, y: 240 }, TOUCH_SIZE).type).toBe('move')
})

describe('with outer walls', () => {
  const walls = createRectShape('walls', { x: 100, y: 100, w: 800, h: 800 })

  test.each([undefined, walls])('drags nothing from the bare floor (%#)', selectedShape => {
    expect(beginShapeDrag([walls], selectedShape, { x: 150, y: 500 }, TOUCH_SIZE)).toBeNull()
  })

  test('selects them from the bare floor', () => {
    expect(findTouchedShape([walls], { x: 500, y: 500 }, TOUCH_SIZE)).toBe(walls)
  })

  test('moves them from a wall', () => {
    const drag = beginShapeDrag([walls], undefined, { x: 110, y: 500 }, TOUCH_SIZE)

    expect(drag).toMatchObject({ type: 'move', shape: walls })
  })
})

describe('with a table under the selected sofa’s handle at (418, 258)', () => {
  const sofa = createShape()
  const table = createShape({ stampType: 'table', x: 400, y: 240, w: 120, h: 100 })
  const beginDrag = start => beginShapeDrag([sofa, table], sofa, start, TOUCH_SIZE)

  test('moves the table from a point on it', () => {
    expect(beginDrag({ x: 450, y: 285 })).toMatchObject({ type: 'move', shape: table })
  })

  test('resizes the sofa from the visible handle', () => {
    expect(beginDrag({ x: 420, y: 260 })).toMatchObject({ type: 'resize', shape: sofa })
  })
})

test.each([
  [
    { w: 300, h: 10 },
    { x: 200, y: 60 },
    { w: 500, h: 10 },
  ],
  [
    { w: 10, h: 300 },
    { x: 60, y: 200 },
    { w: 10, h: 500 },
  ],
  [
    { w: 300, h: 10 },
    { x: 0, y: 200 },
    { w: 300, h: 210 },
  ],
])('resizes a wall of %j by %j to %j', (size, offset, expected) => {
  const wall = createRectShape('wall', { x: 100, y: 100, ...size })

  expect(resizeShape(wall, BOTTOM_RIGHT, offset)).toEqual({ x: 100, y: 100, ...expected })
})
