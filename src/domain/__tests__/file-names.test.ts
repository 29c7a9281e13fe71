import fc from 'fast-check'

import { createSafeFileName, createUniqueNameGenerator } from '../file-names'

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

describe('createUniqueNameGenerator', () => {
  it('numbers names that differ only in case', () => {
    const createName = createUniqueNameGenerator()

    const names = ['Miso', 'MISO', 'miso'].map(baseName => createName(baseName, '.jpg'))

    expect(names).toEqual(['Miso.jpg', 'MISO (2).jpg', 'miso (3).jpg'])
  })

  it('never returns a name twice', () => {
    const baseNames = fc.array(fc.constantFrom('a', 'A', 'a (2)', 'A (3)', 'b'))
    fc.assert(
      fc.property(baseNames, values => {
        const createName = createUniqueNameGenerator()
        const keys = values.map(value => createName(value).toLowerCase())
        expect(new Set(keys).size).toBe(values.length)
      })
    )
  })
})
