import { screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl, renderApp } from '../../../testing/app'

const error = new Error('render failed')
let services
let isFailing

/** Settings reads `appVersion` while it renders. */
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  services = createFakeServices()
  await renderApp(services)
  isFailing = true
  Object.defineProperty(services.device, 'appVersion', {
    get() {
      if (isFailing) throw error
      return '1.0.0'
    },
  })
  await pressControl('Settings')
})

test('logs a rendering error', () => {
  expect(services.logger.entries).toEqual([{ operationName: 'renderRoute', error }])
})

test('renders the route again on a retry', async () => {
  isFailing = false
  await pressControl('Try again')

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})
