import { createCat, createPhoto } from '../../../testing/library'
import { findHighlight } from '../highlights'
import { EMPTY_LIBRARY, putRecords } from '../library'

function createLibrary(catFields, photoDates = []) {
  const cat = createCat(catFields)
  const photos = photoDates.map(date =>
    createPhoto({ catId: cat.id, takenAt: `${date}T12:00:00Z` })
  )
  return putRecords(EMPTY_LIBRARY, { cats: [cat], photos })
}

describe('a birthday', () => {
  test.each([
    ['2024-03-10', '2025-03-10', 1, 0],
    ['2022-03-17', '2025-03-10', 3, 7],
    ['2024-02-29', '2025-02-28', 1, 0],
    ['2020-01-02', '2024-12-30', 5, 3],
  ])('on %s is found on %s', (birthDate, today, ageYears, remainingDayCount) => {
    expect(findHighlight(createLibrary({ birthDate }), today)).toMatchObject({
      ageYears,
      remainingDayCount,
    })
  })

  test.each([
    ['eight days ahead', { birthDate: '2024-03-18' }],
    ['yesterday', { birthDate: '2024-03-09' }],
    ['the day of the birth', { birthDate: '2025-03-10' }],
    ['a Day 1 of unknown type', { startDate: '2024-03-10' }],
  ])('is not %s', (_, catFields) => {
    expect(findHighlight(createLibrary(catFields), '2025-03-10')).toBeNull()
  })

  test('takes precedence over a memory', () => {
    const library = createLibrary({ birthDate: '2024-03-12' }, ['2025-01-10', '2025-03-01'])

    expect(findHighlight(library, '2025-03-10').type).toBe('birthday')
  })
})

describe('a memory', () => {
  test('prefers a whole year to an older month', () => {
    const library = createLibrary({}, ['2024-01-10', '2024-03-10', '2025-02-10', '2025-03-01'])

    expect(findHighlight(library, '2025-03-10').monthCount).toBe(12)
  })

  test('is never the latest photo', () => {
    expect(findHighlight(createLibrary({}, ['2025-01-05', '2025-02-10']), '2025-03-10')).toBeNull()
  })

  test('skips a month that lacks the day', () => {
    const library = createLibrary({}, ['2025-02-28', '2025-03-03', '2025-03-20'])

    expect(findHighlight(library, '2025-03-31')).toBeNull()
  })
})
