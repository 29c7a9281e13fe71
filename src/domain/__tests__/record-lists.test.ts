import fc from 'fast-check'

import { sampleEvenly } from '../record-lists'

function listIndexes(length) {
  return Array.from({ length }, (_, index) => index)
}

describe('sampleEvenly', () => {
  const longSequences = fc.integer({ min: 121, max: 10_000 }).map(listIndexes)

  test('keeps all of 120 items', () => {
    expect(sampleEvenly(listIndexes(120), 120)).toEqual(listIndexes(120))
  })

  test('keeps distinct items, including the first and the last', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 500 }),
        fc.integer({ min: 2, max: 200 }),
        (length, maxCount) => {
          const sample = sampleEvenly(listIndexes(length), maxCount)

          expect(new Set(sample).size).toBe(Math.min(length, maxCount))
          expect([sample[0], sample.at(-1)]).toEqual([0, length - 1])
        }
      )
    )
  })

  test('spaces the items evenly', () => {
    fc.assert(
      fc.property(longSequences, items => {
        const sample = sampleEvenly(items, 120)
        const gaps = sample.slice(1).map((item, index) => item - sample[index])
        expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(1)
      })
    )
  })
})
