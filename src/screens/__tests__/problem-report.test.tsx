import { screen, waitFor } from '@testing-library/react-native'

import { strings } from '@/i18n/strings'
import { createFileLogger } from '@/services/file-logger'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { seedCat } from '../../../testing/library'

let services

beforeEach(() => {
  services = createFakeServices()
  services.logger = createFileLogger(services.files, services.clock)
})

async function shareReport() {
  await pressControl(/^Share a problem report/)
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1))
  return new TextDecoder().decode(services.sharing.sharedFiles[0].bytes)
}

async function shareReportFromSettings() {
  await pressControl('Settings')
  return shareReport()
}

/** The failure reaches the generic toast, with a message that names the cat. */
async function failUserAction() {
  services.camera.permission = 'denied'
  services.device.openAppSettings = () => Promise.reject(new RangeError('Miso - Day 10.jpg'))
  await seedCat(services, { photoDates: [] })
  await renderApp(services)
  await openCat()
  await pressControl('Open the camera')
  await pressControl('Open settings')
  await screen.findByText(strings.errors.unexpected.message)
  await restartApp(services)
}

test('has the app and system versions', async () => {
  await renderApp(services)

  expect(await shareReportFromSettings()).toMatch(/^appVersion=[\d.]+\nsystemVersion=fake 1.0\n/)
})

test('has the cause of a generic toast, also after a restart', async () => {
  await failUserAction()

  expect(await shareReportFromSettings()).toContain('runUserAction\n  RangeError')
})

test('has no name or file name from the failure', async () => {
  await failUserAction()

  expect(await shareReportFromSettings()).not.toMatch(/Miso|\.jpg/)
})

test('has the cause of a camera permission that could not be read', async () => {
  services.camera.requestPermission = () => Promise.reject(new RangeError('failed'))
  await seedCat(services, { photoDates: [] })
  await renderApp(services)
  await openCat()
  await pressControl('Open the camera')
  await screen.findByRole('button', { name: 'Open settings' })

  expect(await services.logger.readLog()).toContain('getCameraPermission\n  RangeError')
})

test('has the cause of a price that did not load', async () => {
  services.billing.mode = 'offline'
  await renderApp(services)
  await pressControl('Settings')
  await pressControl('Unlock full version')
  await screen.findByText(strings.errors.storeUnreachable.message)

  expect(await services.logger.readLog()).toContain('getProduct\n  StoreUnreachableError')
})

test('has the cause of a failed purchase', async () => {
  await renderApp(services)
  await pressControl('Settings')
  await pressControl('Unlock full version')
  await screen.findByRole('button', { name: /^Unlock for/ })
  services.billing.mode = 'offline'
  await pressControl(/^Unlock for/)
  await screen.findByText(strings.errors.storeUnreachable.message)

  expect(await services.logger.readLog()).toContain('purchaseUnlock\n  StoreUnreachableError')
})

test('can be shared when start-up fails', async () => {
  jest.spyOn(services.records, 'readAll').mockRejectedValue(new RangeError('failed'))
  await renderApp(services)

  expect(await shareReport()).toContain('loadAppContext\n  RangeError')
})
