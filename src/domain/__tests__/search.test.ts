import { listSearchTerms, searchRecords } from '../search'

function isMatch(text, query) {
  return searchRecords([{ text }], listSearchTerms(query), record => record.text).length === 1
}

test.each([
  ['Top of the fridge', 'FRIDGE'],
  ['Top of the fridge', ' fridge  top '],
  ['Stole a crêpe', 'crepe'],
  ['Stole a crepe', 'CRÊPE'],
  ['Stole a cre\u0302pe', 'crêpe'],
  ['Auf der Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Ο γάτος', 'ΓΑΤΟΣ'],
  ['Miso’s box', "miso's"],
  ['初めての雪', '雪'],
  ['Lost (again) 100%', '(again) 100%'],
])('finds %j with %j', (text, query) => {
  expect(isMatch(text, query)).toBe(true)
})

test.each([
  ['Top of the fridge', 'fridge door'],
  ['Top of the fridge', '.*'],
  [null, 'null'],
])('does not find %j with %j', (text, query) => {
  expect(isMatch(text, query)).toBe(false)
})

test('a blank query keeps the records without text', () => {
  expect(isMatch(null, '  ')).toBe(true)
})
