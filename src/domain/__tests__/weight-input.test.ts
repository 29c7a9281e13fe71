import fc from 'fast-check'

import { formatWeight, formatWeightChange } from '@/i18n/entry-captions'

import { getWeightSystem } from '../weight'
import { parseWeight } from '../weight-input'

function parseText(amountText, unit = 'kg', ouncesText = '') {
  return parseWeight({ unit, amountText, ouncesText })
}

function readBack(amountText, unit, ouncesText) {
  return formatWeight(parseText(amountText, unit, ouncesText).weight, getWeightSystem(unit))
}

function createWeight(weightGrams) {
  return { weightGrams, inputUnit: 'g' }
}

test.each(['4.1', '4,1', ' 4.10 ', '٤٫١', '۴٫۱', '४.१', '４．１', '๔.๑', '\u200f4,1'])(
  'reads %j kilograms as 4,100 grams',
  text => {
    expect(parseText(text).weight.weightGrams).toBeCloseTo(4100)
  }
)

test.each(['1200', '1,200', '1.200'])('reads %j grams as 1,200 grams', text => {
  expect(parseText(text, 'g').weight.weightGrams).toBe(1200)
})

test('asks whether 850 kilograms are grams', () => {
  expect(parseText('850')).toEqual({ status: 'probablyGrams', weight: createWeight(850) })
})

test.each([
  ['30', 'g'],
  ['0.03', 'kg'],
  ['20', 'kg'],
  ['44', 'lb'],
])('accepts %s %s', (text, unit) => {
  expect(parseText(text, unit).status).toBe('valid')
})

test.each([
  [' ', 'kg', '', 'empty'],
  ['4.1.2', 'kg', '', 'notNumber'],
  ['-4', 'kg', '', 'notNumber'],
  ['1e1', 'kg', '', 'notNumber'],
  ['4²', 'kg', '', 'notNumber'],
  ['4', 'lb', 'x', 'notNumber'],
  ['0', 'kg', '', 'outOfRange'],
  ['29.9', 'g', '', 'outOfRange'],
  ['20.01', 'kg', '', 'outOfRange'],
  ['25000', 'kg', '', 'outOfRange'],
  ['45', 'lb', '', 'outOfRange'],
  ['4', 'lb', '16', 'invalidOunces'],
  ['4.5', 'lb', '2', 'invalidOunces'],
])('refuses %j %s with %j ounces as %s', (text, unit, ouncesText, error) => {
  expect(parseText(text, unit, ouncesText)).toEqual({ status: 'invalid', error })
})

test('ignores ounces that were typed before a switch to kilograms', () => {
  expect(readBack('4', 'kg', '3')).toBe('4 kg')
})

test.each([
  ['kg', 30, 20_000, 1000],
  ['g', 300, 200_000, 10],
  ['lb', 67, 44_000, 1000],
])('any number of %s reads back unchanged', (unit, min, max, divisor) => {
  fc.assert(
    fc.property(fc.integer({ min, max }), count => {
      const text = String(count / divisor)

      expect(readBack(text, unit)).toBe(`${text} ${unit}`)
    })
  )
})

test('any pounds and ounces read back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 43 }), fc.nat(159), (pounds, tenths) => {
      const ounces = tenths / 10

      expect(readBack(String(pounds), 'lb', String(ounces))).toBe(`${pounds} lb ${ounces} oz`)
    })
  )
})

test('ounces without pounds read back as ounces', () => {
  expect(readBack('', 'lb', '20')).toBe('20 oz')
})

test.each([
  [100, '3.5 oz'],
  [453, '1 lb'],
  [4100, '9 lb 0.6 oz'],
])('shows %d grams in pounds and ounces as %s', (grams, expectedText) => {
  expect(formatWeight(createWeight(grams), 'imperial')).toBe(expectedText)
})

test.each([
  [550.4, '550 g'],
  [999.6, '1 kg'],
  [4195.7, '4.2 kg'],
])('shows %d grams that were typed in pounds as %s', (weightGrams, expectedText) => {
  expect(formatWeight({ weightGrams, inputUnit: 'lb' }, 'metric')).toBe(expectedText)
})

test.each([
  [4100, 'up 400 g'],
  [2500, 'down 1.2 kg'],
  [3700.2, 'no change'],
])('the change from 3,700 to %d grams reads "%s"', (grams, expectedText) => {
  expect(formatWeightChange(createWeight(3700), createWeight(grams), 'metric')).toBe(expectedText)
})
