import fc from 'fast-check'

import { getTextError, getTextLength } from '../text'

test('counts an emoji outside the basic plane as one character', () => {
  expect(getTextLength('🐈猫')).toBe(2)
})

test('treats text of spaces as empty', () => {
  expect(getTextError(' \u3000\t ', 40)).toBe('empty')
})

test('accepts text up to maxLength and rejects longer text', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 80 }), fc.constantFrom('a', '🐈', 'م'), (count, char) => {
      expect(getTextError(` ${char.repeat(count)} `, 40)).toBe(count > 40 ? 'tooLong' : null)
    })
  )
})

test.each(['\u200B', '\u200D\uFE0F', ' \u2060\u00AD ', '\u3164', '\u2800', '\u202E', '\u0000'])(
  'treats invisible text %# as empty',
  text => {
    expect(getTextError(text, 40)).toBe('empty')
  }
)

test.each(['🐈\u200D⬛', 'می\u200Cشا', 'मिसो'])('accepts %s, which has joiners or marks', text => {
  expect(getTextError(text, 40)).toBeNull()
})
