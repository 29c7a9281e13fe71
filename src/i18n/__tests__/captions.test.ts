import { formatHintName } from '../captions'

test('keeps a name of 16 characters in a hint', () => {
  expect(formatHintName('Sir Whiskerworth')).toBe('Sir Whiskerworth')
})

test('replaces a name of 17 characters in a hint', () => {
  expect(formatHintName('Lady Whiskerworth')).toBe('your cat')
})
