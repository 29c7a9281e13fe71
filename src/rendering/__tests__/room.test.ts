import { createRoomDraft, reduceRoomDraft } from '@/domain/room-draft'
import { STAMP_TYPES } from '@/domain/schemas'

import { createShape } from '../../../testing/shapes'
import { renderDataUri } from '../image-uri-cache'
import { getShapePicture } from '../room'

function renderShape(fields) {
  const shape = createShape({ id: 'shape', w: 180, h: 180, ...fields })
  return renderDataUri(
    { width: 200, height: 200 },
    canvas => canvas.drawPicture(getShapePicture(shape)),
    'png'
  )
}

test.each([...STAMP_TYPES, null])('repeats the lines of stamp type %s for one id', stampType => {
  expect(renderShape({ stampType })).toBe(renderShape({ stampType }))
})

test('varies the lines with the id', () => {
  expect(renderShape({ id: 'first' })).not.toBe(renderShape({ id: 'second' }))
})

test('reuses the picture of a shape when another one moves', () => {
  const shapes = [createShape(), createShape()]
  const picture = getShapePicture(shapes[0])
  const action = { type: 'update', shapeId: shapes[1].id, changes: { x: 500 } }

  const draft = reduceRoomDraft(createRoomDraft(shapes), action)

  expect(getShapePicture(draft.shapes[0])).toBe(picture)
})
