import { renderHook, waitFor } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { restartStore, seedCat } from '../../../testing/library'
import { AppReactContext } from '../use-app-context'
import { usePhotoImage } from '../use-photo-image'

test('does not return an image again after a quick return to its photo', async () => {
  const services = createFakeServices()
  const { photos } = await seedCat(services, { photoDates: ['2025-03-02', '2025-03-03'] })
  const context = await restartStore(services)
  const wrapper = ({ children }) => <AppReactContext value={context}>{children}</AppReactContext>
  const { result, rerender } = renderHook(usePhotoImage, { wrapper, initialProps: photos[0].id })
  await waitFor(() => expect(result.current.image).not.toBeNull())

  rerender(photos[1].id)
  rerender(photos[0].id)

  expect(result.current.image).toBeNull()
  await waitFor(() => expect(result.current.image).not.toBeNull())
})
