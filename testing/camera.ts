import { openCat, pressControl, renderApp } from './app'
import { seedCat } from './library'

/** Seeds a cat with a photo on each of `photoDates`, and opens its camera. */
export async function openCamera(services, photoDates = ['2025-03-05']) {
  const seededCat = await seedCat(services, { photoDates })
  await renderApp(services)
  await openCat()
  await pressControl(photoDates.length > 0 ? 'Camera' : 'Open the camera')
  return seededCat
}
