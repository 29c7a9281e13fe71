import fc from 'fast-check'

import { createBookContent, createPhotosOn } from '../../../testing/books'
import { createEntry } from '../../../testing/entries'
import { createCat } from '../../../testing/library'
import { countBookPages, getBookPage, listPagePhotos } from '../book-pages'

function createContent(photoCount, fields = {}) {
  return createBookContent(createPhotosOn(Array(photoCount).fill('2025-03-05')), fields)
}

function getFirstPage(dates, fields = {}) {
  return getBookPage(createBookContent(createPhotosOn(dates), fields), 1)
}

test('puts every photo on exactly one inner page, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), photoCount => {
      const content = createContent(photoCount)

      const pages = Array.from({ length: countBookPages(content) - 1 }, (_, index) =>
        getBookPage(content, index + 1)
      )

      expect(pages.flatMap(listPagePhotos)).toEqual(content.photos)
    }),
    { numRuns: 20 }
  )
})

describe('the cover', () => {
  test('writes the name on the top print under another title', () => {
    expect(getBookPage(createContent(1), 0).prints[0].caption.title).toBe('Miso')
  })

  test.each(['Miso', 'MISO'])('writes the day there when the title is %s', title => {
    expect(getBookPage(createContent(1, { title }), 0).prints[0].caption.title).toBe('Day 5')
  })

  test('stacks three different photos', () => {
    expect(new Set(listPagePhotos(getBookPage(createContent(9), 0))).size).toBe(3)
  })
})

describe('an inner page', () => {
  test('captions a print with its day, date and words', () => {
    const photos = createPhotosOn(['2025-03-05'], { caption: 'Fits in one hand' })

    expect(getBookPage(createBookContent(photos), 1).prints[0].caption).toEqual({
      title: 'Day 5',
      date: 'Mar 5, 2025',
      text: 'Fits in one hand',
    })
  })

  test.each([
    [['2025-04-07'], 'April'],
    [['2025-04-07', '2025-05-12'], 'April – May'],
    [['2025-04-07', '2026-04-07'], 'April 2025 – April 2026'],
  ])('of %j is headed %s', (dates, expectedMonths) => {
    expect(getFirstPage(dates).months).toBe(expectedMonths)
  })

  test.each([
    [['2025-04-07'], '5 weeks old'],
    [['2025-03-08', '2025-05-12'], '1 to 10 weeks old'],
    [['2025-05-12', '2025-07-01'], '10 weeks to 4 months old'],
    [['2026-03-01', '2027-05-01'], '1 year to 2 years 2 months old'],
    [['2025-03-01', '2025-03-03'], 'Newborn to 2 days old'],
  ])('of %j gives the age %s', (dates, expectedAges) => {
    expect(getFirstPage(dates).ages).toBe(expectedAges)
  })

  test.each([
    [['2025-03-02'], 'The first days'],
    [['2025-03-02', '2025-03-22'], 'Up to 3 weeks'],
    [['2025-05-01', '2025-07-01'], '2 to 4 months'],
  ])('of %j gives %s without a birthday', (dates, expectedAges) => {
    expect(getFirstPage(dates, { cat: createCat() }).ages).toBe(expectedAges)
  })

  test('lists the firsts and the weight', () => {
    const entries = [createEntry({ kind: 'weight' }), createEntry({ kind: 'milestone' })]

    expect(getFirstPage(['2025-03-05'], { entries }).footItems).toEqual([
      { icon: 'waveform', text: 'First purr' },
      { icon: 'scale-bathroom', text: '900 g' },
    ])
  })

  test('counts the firsts that do not fit, and keeps the weight', () => {
    const milestones = Array.from({ length: 20 }, () => createEntry({ kind: 'milestone' }))
    const entries = [...milestones, createEntry({ kind: 'weight' })]

    const texts = getFirstPage(['2025-03-05'], { entries }).footItems.map(item => item.text)

    expect(texts).toEqual([...Array(12).fill('First purr'), 'and 8 more', '900 g'])
  })

  test('has the unlock note on page 1 of a truncated export', () => {
    expect(getBookPage(createContent(9), 1).unlockNote).toContain('all 4 pages')
  })

  test.each([
    ['four photos', createContent(4), 1],
    ['the full version', createContent(9, { isUnlocked: true }), 1],
    ['page 2', createContent(9), 2],
  ])('has no unlock note for %s', (_, content, pageIndex) => {
    expect(getBookPage(content, pageIndex).unlockNote).toBeNull()
  })
})

describe('the closing page', () => {
  const photos = createPhotosOn(['2025-03-05', '2025-04-05', '2025-12-05'])
  const getClosingPage = entries =>
    getBookPage(createBookContent(photos, { hasClosingPage: true, entries }), 2)

  test('shows the first and the last photo', () => {
    expect(listPagePhotos(getClosingPage([]))).toEqual([photos[0], photos[2]])
  })

  test('has no curve for one weight', () => {
    expect(getClosingPage([createEntry({ kind: 'weight' })])).toMatchObject({
      curve: null,
      summary: '9 months apart',
    })
  })

  test('has a curve for two weights', () => {
    const lastWeight = { weightGrams: 4100, inputUnit: 'kg', occurredAt: photos[2].takenAt }
    const weights = [
      createEntry({ kind: 'weight' }),
      createEntry({ kind: 'weight', ...lastWeight }),
    ]

    expect(getClosingPage(weights)).toMatchObject({
      curve: { weights },
      summary: 'From 900 g to 4.1 kg in 9 months',
    })
  })
})
