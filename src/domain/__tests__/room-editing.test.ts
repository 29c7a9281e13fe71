import fc from 'fast-check'

import { createId } from '../../../testing/library'
import { createShape } from '../../../testing/shapes'
import { hasOverlap } from '../room-bounds'
import { createRoomDraft, reduceRoomDraft } from '../room-draft'
import { getDragBounds } from '../room-drag'
import { CORNERS } from '../room-hit-testing'
import { layOutLabels } from '../room-labels'
import { createRectShape, createStampShape } from '../room-shapes'
import { STAMP_TYPES } from '../schemas'

const coordinate = fc.integer({ min: -500, max: 1500 })
const point = fc.record({ x: coordinate, y: coordinate })
const edit = fc.record({
  type: fc.constantFrom('stamp', 'draw', 'move', 'resize', 'rotate', 'delete', 'undo', 'redo'),
  shapeIndex: fc.nat(),
  stampType: fc.constantFrom(...STAMP_TYPES),
  corner: fc.constantFrom(...CORNERS),
  start: point,
  end: point,
})
const edits = fc.array(edit, { maxLength: 40, size: 'max' })

function applyEdit(draft, { type, shapeIndex, stampType, corner, start, end }) {
  const applyAction = action => reduceRoomDraft(draft, action)
  if (type === 'undo' || type === 'redo') return applyAction({ type })
  if (type === 'stamp') {
    return applyAction({
      type: 'add',
      shape: createStampShape(createId(), stampType, draft.shapes),
    })
  }
  if (type === 'draw') {
    const bounds = getDragBounds({ type, start }, end)
    return bounds ? applyAction({ type: 'add', shape: createRectShape(createId(), bounds) }) : draft
  }
  const shape = draft.shapes[shapeIndex % draft.shapes.length]
  if (!shape) return draft
  if (type === 'delete' || type === 'rotate') return applyAction({ type, shapeId: shape.id })
  const changes = getDragBounds({ type, start, shape, corner }, end)
  return applyAction({ type: 'update', shapeId: shape.id, changes })
}

const applyEdits = list => list.reduce(applyEdit, createRoomDraft([]))

test('keeps every shape inside the canvas', () => {
  fc.assert(
    fc.property(edits, list => {
      for (const { x, y, w, h } of applyEdits(list).shapes) {
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0)
        expect(Math.min(w, h)).toBeGreaterThan(0)
        expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1000)
      }
    })
  )
})

test('keeps every shape on the grid', () => {
  fc.assert(
    fc.property(edits, list =>
      applyEdits(list).shapes.every(({ x, y, w, h }) => [x, y, w, h].every(n => n % 10 === 0))
    )
  )
})

test('undo restores the shapes before the last edit', () => {
  fc.assert(
    fc.property(edits, edit, (list, lastEdit) => {
      const before = applyEdits(list)
      const after = applyEdit(before, lastEdit)
      fc.pre(lastEdit.type !== 'undo' && after !== before)
      expect(reduceRoomDraft(after, { type: 'undo' }).shapes).toBe(before.shapes)
    })
  )
})

test('redo restores the shapes before an undo', () => {
  fc.assert(
    fc.property(edits, list => {
      const draft = applyEdits(list)
      fc.pre(draft.undoStack.length > 0)
      const undone = reduceRoomDraft(draft, { type: 'undo' })
      expect(reduceRoomDraft(undone, { type: 'redo' }).shapes).toBe(draft.shapes)
    })
  )
})

test('adds no undo step for a drag that ends where it began', () => {
  const shape = createShape()
  const action = { type: 'update', shapeId: shape.id, changes: { x: shape.x, y: shape.y } }

  expect(reduceRoomDraft(createRoomDraft([shape]), action).undoStack).toEqual([])
})

test('returns any shape to its position after four quarter turns, also at an edge', () => {
  fc.assert(
    fc.property(edits, fc.nat(), (list, shapeIndex) => {
      const draft = createRoomDraft(applyEdits(list).shapes)
      const turns = Array(4).fill({ type: 'rotate', shapeIndex })
      expect(turns.reduce(applyEdit, draft).shapes).toEqual(draft.shapes)
    })
  )
})

test('positions a new stamp clear of the others', () => {
  const first = createStampShape('first', 'plant', [])

  expect(hasOverlap(first, createStampShape('second', 'plant', [first]))).toBe(false)
})

test('puts a label above a shape that has a wall below it', () => {
  const shape = createShape({ y: 700, label: 'sofa' })
  const walls = createRectShape('walls', { x: 50, y: 50, w: 900, h: 820 })

  expect(layOutLabels([walls, shape]).get(shape.id).y).toBeLessThan(shape.y)
})

test('overlaps no two labels', () => {
  fc.assert(
    fc.property(edits, fc.string({ minLength: 1, maxLength: 30 }), (list, label) => {
      const shapes = applyEdits(list).shapes.map(shape => ({ ...shape, label }))
      const labels = [...layOutLabels(shapes).values()]
      return labels.every((bounds, index) =>
        labels.slice(0, index).every(other => !hasOverlap(bounds, other))
      )
    })
  )
})

test('finds a position for each label of six stamps in one corner', () => {
  const shapes = Array.from({ length: 6 }, (_, index) =>
    createShape({
      x: (index % 3) * 100,
      y: index < 3 ? 0 : 100,
      w: 100,
      h: 100,
      label: 'nap corner',
    })
  )

  expect(layOutLabels(shapes).size).toBe(6)
})
