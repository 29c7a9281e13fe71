import fc from 'fast-check'
import { z } from 'zod'

import { StorageFullError } from '@/domain/errors'

import { formatLogEntry } from '../log-entry'

const TIME = new Date('2025-03-10T12:00:00Z')
const formatError = error => formatLogEntry(TIME, 'saveImage', error)

test('names the time, the operation and each cause', () => {
  const cause = Object.assign(new Error('No space left on device'), { code: 'ERR_WRITE_IMAGE' })
  const lines = formatError(new StorageFullError('write failed', { cause })).split('\n')

  expect(lines.filter(line => !line.startsWith('    at '))).toEqual([
    '2025-03-10T12:00:00.000Z saveImage',
    '  StorageFullError',
    '  caused by Error code=ERR_WRITE_IMAGE category=diskFull',
    '',
  ])
})

test('keeps the function names and positions of a Hermes stack, without its paths', () => {
  const error = new TypeError('failed')
  error.stack = 'TypeError: failed\n    at drawPrint (address at /var/App/main.jsbundle:1:48213)'

  expect(formatError(error)).toContain('  TypeError\n    at drawPrint (1:48213)\n')
})

test.each(['ENOSPC', 'PIXEL_COPY_FAILED', 'writer_failed', 'user-cancelled'])(
  'keeps the native code %s',
  code => {
    expect(formatError(Object.assign(new Error('failed'), { code }))).toContain(`code=${code}\n`)
  }
)

test('ends a chain of causes that is a cycle', () => {
  const error = new Error('failed')
  error.cause = error

  expect(formatError(error).match(/caused by/g)).toHaveLength(4)
})

test.each([
  ['a native message', new Error("File 'file:///cache/Miso%20-%20Day%203.jpg' doesn't exist")],
  ['a cause', new Error('failed', { cause: new Error('Miso') })],
  ['a zod issue', z.strictObject({}).safeParse({ Miso: 1 }).error],
  ['a message that imitates a stack', new Error('note\n    at Miso (home:1:2)\n')],
  ['a property', Object.assign(new Error('failed'), { name: 'Miso', code: 'Miso', cat: 'Miso' })],
  ['a thrown string', 'Miso'],
  ['a thrown object', { message: 'Miso', stack: 7, uri: 'Miso.jpg' }],
])('omits a name in %s', (_description, error) => {
  expect(formatError(error)).not.toMatch(/miso/i)
})

test('omits any text of a message', () => {
  const fragment = fc.constantFrom('Miso', '\n', '    at ', ' (', ':1:2', ')', 'Error', ': ', ' ')
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30, size: 'max' }), fragments => {
      expect(formatError(new Error(fragments.join('')))).not.toContain('Miso')
    }),
    { numRuns: 500 }
  )
})
