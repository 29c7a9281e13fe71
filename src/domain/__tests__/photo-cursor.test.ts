import { resolvePhotoCursor } from '../photo-cursor'

const PHOTOS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }]

test('follows a photo that moved', () => {
  expect(resolvePhotoCursor(PHOTOS, 'c', 0)).toEqual({ photo: { id: 'c' }, index: 2 })
})

test('moves to the successor of a deleted photo', () => {
  expect(resolvePhotoCursor(PHOTOS, 'deleted', 1)).toEqual({ photo: { id: 'b' }, index: 1 })
})

test('moves to the predecessor of a deleted latest photo', () => {
  expect(resolvePhotoCursor(PHOTOS, 'deleted', 3)).toEqual({ photo: { id: 'c' }, index: 2 })
})

test('returns null for an empty list', () => {
  expect(resolvePhotoCursor([], 'deleted', 0)).toBeNull()
})
