import { createCat, createPhoto } from '../../../testing/library'
import { createReviewItems } from '../import-review'

const NOW = new Date('2027-01-10T12:00Z')

function createCandidate(takenAt, source = 'camera') {
  return { uri: takenAt, name: takenAt, date: { takenAt, source }, inspection: null }
}

function createTarget(startDate, photoDates = []) {
  const photos = photoDates.map(date => createPhoto({ takenAt: `${date}T12:00:00.000Z` }))
  return { cat: createCat({ startDate }), photos, importedHashes: new Set() }
}

function listEarlyDates(candidates, target) {
  return createReviewItems(candidates, target, NOW)
    .filter(item => item.status === 'dateTooEarly')
    .map(item => item.name)
}

test('accepts a past instant that carries tomorrow’s date from another time zone', () => {
  setTimeZone('America/Los_Angeles')
  const candidate = createCandidate('2025-03-11T08:00:00.000+13:00')

  const [item] = createReviewItems([candidate], createTarget(null), new Date('2025-03-10T22:00Z'))

  expect(item.status).toBe('ready')
})

test.each([
  ['over a year before Day 1', '2026-03-01', [], ['2025-02-20', '2025-03-01'], ['2025-02-20']],
  ['over a year before the stored photos', null, ['2026-03-01'], ['2000-01-01'], ['2000-01-01']],
  [
    'over a year before the rest of the batch, also when they are the majority',
    null,
    [],
    ['2000-01-01', '2000-01-02', '2026-03-01'],
    ['2000-01-01', '2000-01-02'],
  ],
  [
    'of no year-by-year series',
    null,
    ['2026-03-01'],
    ['2023-09-01', '2024-06-01', '2025-04-01'],
    [],
  ],
  [
    'over a year before the other photos, and long after Day 1',
    '2015-01-01',
    ['2026-03-01'],
    ['2020-01-01', '2026-04-01'],
    ['2020-01-01'],
  ],
  [
    'of no photo from the first year',
    '2015-01-01',
    ['2026-03-01'],
    ['2015-02-01', '2026-04-01'],
    [],
  ],
  ['of no photo on account of a future date', null, [], ['2026-03-01', '2031-01-01'], []],
])('asks about the dates %s', (_, startDate, photoDates, batchDates, expectedDates) => {
  const candidates = batchDates.map(date => createCandidate(date))

  expect(listEarlyDates(candidates, createTarget(startDate, photoDates))).toEqual(expectedDates)
})

test('accepts the dates near one that the user has confirmed', () => {
  const candidates = [createCandidate('2019-05-01', 'user'), createCandidate('2019-04-01')]

  expect(listEarlyDates(candidates, createTarget(null, ['2026-03-01']))).toEqual([])
})
