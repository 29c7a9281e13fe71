import fc from 'fast-check'

import { createSafeFileName } from '../file-names'

test.each([
  ['みかん 🐈', 'みかん 🐈'],
  ['../AC/DC: "Live"?', 'AC DC Live'],
  ['Mr. T.', 'Mr. T'],
  ['CON', '_CON'],
  ['Zoe\u0301', 'Zoé'],
  ['...', 'Cat'],
])('turns %s into %s', (text, expectedName) => {
  expect(createSafeFileName(text, 'Cat')).toBe(expectedName)
})

test('any text becomes one short, visible path segment', () => {
  const text = fc.oneof(fc.string({ maxLength: 80 }), fc.string({ unit: 'binary', size: 'large' }))
  fc.assert(
    fc.property(text, text => {
      const name = createSafeFileName(text, 'Cat')

      expect(name).toMatch(/^(?![. ])[^\p{Cc}<>:"/\\|?*]+(?<![. ])$/u)
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(161)
    })
  )
})
