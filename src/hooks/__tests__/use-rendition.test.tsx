import { act, renderHook, waitFor } from '@testing-library/react-native'

import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'

import { createFakeServices } from '../../../dev/services.fake'
import { restartStore, seedCat } from '../../../testing/library'
import { AppReactContext } from '../use-app-context'
import { useRendition } from '../use-rendition'

const { signal } = new AbortController()

test('rebuilds a damaged rendition after its second failure to load', async () => {
  const services = createFakeServices()
  const [photo] = (await seedCat(services, { photoDates: ['2025-03-02'] })).photos
  const context = await restartStore(services)
  const uri = await context.renditions.loadRendition(photo, THUMBNAIL_SIZE, signal)
  services.files.setBytes(uri, new Uint8Array())
  const wrapper = ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>
  const { result } = renderHook(() => useRendition(photo, THUMBNAIL_SIZE), { wrapper })

  await act(async () => result.current.reload())
  await act(async () => result.current.reload())
  await waitFor(() => expect(result.current.rendition.status).toBe('ready'))

  expect(services.files.getInfo(uri).byteCount).toBeGreaterThan(0)
})
