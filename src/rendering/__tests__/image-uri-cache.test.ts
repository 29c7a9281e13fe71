import { CancellationError } from '@/domain/errors'

import { createImageUriCache } from '../image-uri-cache'

const { signal } = new AbortController()

test('renders a key once for concurrent requests', async () => {
  const cache = createImageUriCache(100)
  const render = jest.fn(() => 'uri')

  await Promise.all([cache.loadUri('key', render, signal), cache.loadUri('key', render, signal)])

  expect(render).toHaveBeenCalledTimes(1)
})

test('skips a render whose signal aborts before it starts', async () => {
  const controller = new AbortController()
  const render = jest.fn(() => 'uri')

  const result = createImageUriCache(100).loadUri('key', render, controller.signal)
  controller.abort()

  await expect(result).rejects.toThrow(CancellationError)
  expect(render).not.toHaveBeenCalled()
})

test('evicts the least recently loaded URI past its size limit', async () => {
  const cache = createImageUriCache(2)

  for (const key of ['a', 'b', 'a', 'c']) await cache.loadUri(key, () => key, signal)

  expect(['a', 'b', 'c'].map(key => cache.getCachedUri(key))).toEqual(['a', undefined, 'c'])
})
