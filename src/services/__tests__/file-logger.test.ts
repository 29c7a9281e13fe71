import { createFakeServices } from '../../../dev/services.fake'
import { createFileLogger } from '../file-logger'

let services
let logger

beforeEach(() => {
  services = createFakeServices()
  logger = createFileLogger(services.files, services.clock)
})

const readLogAfterRestart = () => createFileLogger(services.files, services.clock).readLog()

async function logPastSizeLimit() {
  const error = new Error('failed')
  logger.logError('oldestOperation', error)
  for (let index = 0; index < 6000; index++) logger.logError('repeatedOperation', error)
  logger.logError('newestOperation', error)
  await logger.readLog()
}

test('appends to the entries of the previous launch', async () => {
  logger.logError('firstOperation', new Error('failed'))
  await logger.readLog()
  logger = createFileLogger(services.files, services.clock)
  logger.logError('secondOperation', new Error('failed'))

  expect(await logger.readLog()).toMatch(/firstOperation[^]*secondOperation/)
})

test('writes a burst of entries once', async () => {
  await logger.readLog()
  const openWriter = jest.spyOn(services.files, 'openWriter')
  logger.logError('firstOperation', new Error('failed'))
  logger.logError('secondOperation', new Error('failed'))
  await logger.readLog()

  expect(openWriter).toHaveBeenCalledTimes(1)
})

test('keeps its file within 200 KB', async () => {
  await logPastSizeLimit()
  const { byteCount } = services.files.getInfo(`${services.files.documentDirectoryUri}errors.log`)

  expect(byteCount).toBeGreaterThan(190_000)
  expect(byteCount).toBeLessThanOrEqual(200_000)
})

test('drops whole entries, oldest first', async () => {
  await logPastSizeLimit()

  expect(await readLogAfterRestart()).toMatch(/^2025\S+ repeatedOperation\n[^]*newestOperation/)
})

test('keeps the entries that a full disk refuses', async () => {
  jest.spyOn(services.files, 'openWriter').mockRejectedValue(new Error('No space left on device'))
  logger.logError('saveImage', new Error('failed'))

  expect(await logger.readLog()).toMatch(/saveImage[^]*writeStoredLog\n.*diskFull/)
})
