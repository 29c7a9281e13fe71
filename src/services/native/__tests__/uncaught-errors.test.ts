import { yieldToEventLoop } from '@/utils/async'

import { FakeClock } from '../../../../dev/device.fake'
import { FakeLogger } from '../../../../dev/logger.fake'
import { logUncaughtErrors } from '../uncaught-errors'

const error = new Error('failed')
let defaultHandler
let logger

beforeEach(() => {
  defaultHandler = jest.fn()
  logger = new FakeLogger(new FakeClock())
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() }
  ErrorUtils.setGlobalHandler(defaultHandler)
  logUncaughtErrors(logger)
})

it('logs an unhandled rejection', () => {
  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error)

  expect(logger.entries).toEqual([{ operationName: 'unhandledRejection', error }])
})

it('logs a fatal error before the default handler ends the app', () => {
  ErrorUtils.reportFatalError(error)

  expect(logger.entries).toEqual([{ operationName: 'uncaughtException', error }])
  expect(defaultHandler).not.toHaveBeenCalled()
})

it('passes a fatal error on to the default handler', async () => {
  ErrorUtils.reportFatalError(error)
  await yieldToEventLoop()

  expect(defaultHandler).toHaveBeenCalledWith(error, true)
})
