import { act, renderHook, waitFor } from '@testing-library/react-native'

import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { restartStore, seedCat, seedPhoto } from '../../../testing/library'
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

describe('while another rendition loads', () => {
  let photos, hook

  beforeEach(async () => {
    const services = createFakeServices()
    const { cat } = await seedCat(services)
    const frame = createSolidFrame(1, { width: 700, height: 700 })
    photos = [
      await seedPhoto(services, { catId: cat.id }, frame),
      await seedPhoto(services, { catId: cat.id }, frame),
    ]
    const context = await restartStore(services)
    await context.renditions.loadRendition(photos[0], THUMBNAIL_SIZE, signal)
    context.renditions.loadRendition = jest.fn(() => new Promise(() => undefined))
    const wrapper = ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>
    const options = { wrapper, initialProps: photos[0] }
    hook = renderHook(photo => useRendition(photo, THUMBNAIL_SIZE), options)
  })

  test('an edited photo keeps its previous image', () => {
    const { imageUri } = hook.result.current.rendition

    hook.rerender({ ...photos[0], crop: { center: { x: 0.5, y: 0.5 }, zoom: 2 } })

    expect(hook.result.current.rendition).toMatchObject({ status: 'ready', imageUri })
  })

  test('another photo does not show it', () => {
    hook.rerender(photos[1])

    expect(hook.result.current.rendition.status).toBe('loading')
  })
})
