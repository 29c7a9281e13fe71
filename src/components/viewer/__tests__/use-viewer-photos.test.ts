import { renderHook } from '@testing-library/react-native'

import { useViewerPhotos } from '../use-viewer-photos'

test('lists only the photos of a filtered timeline, newest first', () => {
  const photos = [{ id: 'oldest' }, { id: 'hidden' }, { id: 'newest' }]

  const { result } = renderHook(() => useViewerPhotos(photos, ['oldest', 'newest']))

  expect(result.current).toEqual([{ id: 'newest' }, { id: 'oldest' }])
})
