import fc from 'fast-check'

import { splitIntoParts, sumByteCounts } from '../backup-parts'
import { isBackupDue } from '../backup-reminder'
import { StorageFullError } from '../errors'

describe('isBackupDue', () => {
  test.each([
    [null, 20, false],
    [null, 21, true],
    ['2025-02-08T12:00:00.000Z', 1, false],
    ['2025-02-07T12:00:00.000Z', 1, true],
    ['2026-01-01T12:00:00.000Z', 500, false],
  ])('on 10 March 2025, lastBackupAt=%s photoCount=%d gives %s', (at, photoCount, expected) => {
    expect(isBackupDue(at, photoCount, '2025-03-10')).toBe(expected)
  })
})

describe('splitIntoParts', () => {
  const fileLists = fc.array(fc.record({ byteCount: fc.integer({ min: 1, max: 50e6 }) }), {
    maxLength: 200,
    size: 'max',
  })
  const freeByteCounts = fc.integer({ min: 400, max: 10_000 }).map(megabytes => megabytes * 1e6)

  test('keeps every file, in order', () => {
    fc.assert(
      fc.property(fileLists, freeByteCounts, (files, freeByteCount) => {
        expect(splitIntoParts(files, { freeByteCount, sharedByteCount: 0 }).flat()).toEqual(files)
      })
    )
  })

  test('keeps each part within 2 GB and half the free space', () => {
    fc.assert(
      fc.property(fileLists, freeByteCounts, (files, freeByteCount) => {
        const parts = splitIntoParts(files, { freeByteCount, sharedByteCount: 5e6 })
        const largestByteCount = Math.max(...parts.map(sumByteCounts)) + 5e6
        expect(largestByteCount).toBeLessThanOrEqual(Math.min(2e9, freeByteCount / 2))
      })
    )
  })

  test('refuses when one photo exceeds half the free space', () => {
    const constraints = { freeByteCount: 1e6, sharedByteCount: 0 }

    expect(() => splitIntoParts([{ byteCount: 700_000 }], constraints)).toThrow(StorageFullError)
  })
})
