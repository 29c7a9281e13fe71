import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl, typeText, waitUntilSheetCloses } from '../../../testing/app'
import { listButtonNames, openJournal } from '../../../testing/journal'

const SEED = {
  startDate: '2024-12-01',
  photos: [
    { date: '2024-12-10', caption: 'Stole a crêpe', isFavorite: true },
    { date: '2025-03-02' },
    { date: '2025-03-04', isFavorite: true },
  ],
  entries: [
    { date: '2025-03-03', note: 'Another CREPE is gone' },
    { date: '2025-01-15', kind: 'milestone' },
  ],
}

let services

beforeEach(() => {
  services = createFakeServices()
})

/** Lists the day captions of the prints and slips. */
function listShownDays() {
  return listButtonNames(/Day \d+/).map(name => /Day \d+/.exec(name)[0])
}

/** The heading at the top of the list has a sticky copy. */
function listHeadings() {
  return [...new Set(listButtonNames(/^\w+ \d{4}(,|$)/))]
}

async function openFinder(seed = SEED) {
  await openJournal(services, seed)
  await pressHeading()
}

async function pressHeading() {
  const [heading] = await screen.findAllByRole('button', { name: /^March 2025/ })
  fireEvent.press(heading)
  await screen.findByLabelText('Search captions and notes')
}

async function showResults() {
  await pressControl(/^Show \d+ result/)
  await waitUntilSheetCloses()
}

async function filterBy(categoryName) {
  await openFinder()
  await pressControl(categoryName, 'checkbox')
  await showResults()
}

describe('month headings', () => {
  test('give the age when the birthday is known', async () => {
    const photos = [{ date: '2025-03-05' }]
    await openJournal(services, { startDate: '2025-01-01', startDateType: 'birth', photos })

    expect(listHeadings()).toEqual(['March 2025, 9 weeks old'])
  })

  test('give the time since Day 1 when it is not', async () => {
    await openJournal(services, { startDate: '2025-01-01', photos: [{ date: '2025-03-05' }] })

    expect(listHeadings()).toEqual(['March 2025, 2 months'])
  })

  test('appear in the grid, for the months that have a photo', async () => {
    await openJournal(services, SEED)
    await pressControl('Show as grid')

    expect(listHeadings()).toEqual(['March 2025, 3 months', 'December 2024, 1 week'])
  })
})

test('keeps days in order after a flight from Tokyo to Los Angeles', async () => {
  const photos = [
    { takenAt: '2024-06-30T09:00:00+09:00' },
    { takenAt: '2024-07-01T08:00:00+09:00' },
    { takenAt: '2024-06-30T20:00:00-07:00' },
  ]
  await openJournal(services, { startDate: '2024-06-01', photos })

  expect(listShownDays()).toEqual(['Day 31', 'Day 30', 'Day 30'])
})

describe('the month picker', () => {
  test('offers the months of the heading’s year that have a record', async () => {
    await openFinder()

    expect(listButtonNames(/^Go to/)).toEqual(['Go to January 2025', 'Go to March 2025'])
  })

  test('offers another year after one tap', async () => {
    await openFinder()
    await pressControl('2024', 'radio')

    expect(listButtonNames(/^Go to/)).toEqual(['Go to December 2024'])
  })

  test('moves to a year that has a match', async () => {
    await openFinder()
    await typeText('Search captions and notes', 'stole')

    expect(await screen.findByRole('button', { name: 'Go to December 2024' })).toBeOnTheScreen()
  })
})

test.each([
  ['crepe', ['Day 93', 'Day 10']],
  ['purr', ['Day 46']],
])('a search for %j shows %j', async (query, expectedDays) => {
  await openFinder()
  await typeText('Search captions and notes', query)
  await showResults()

  expect(listShownDays()).toEqual(expectedDays)
})

test('a search without a match says so', async () => {
  await openFinder()
  await typeText('Search captions and notes', 'dog')

  expect(await screen.findByRole('alert', { name: /^No caption or note/ })).toBeOnTheScreen()
})

test.each([
  ['Favorites', ['Day 94', 'Day 10']],
  ['Firsts', ['Day 46']],
])('the filter %s shows %j', async (categoryName, expectedDays) => {
  await filterBy(categoryName)

  expect(listShownDays()).toEqual(expectedDays)
})

test('the grid shows the entries that a filter finds', async () => {
  await filterBy('Firsts')
  await pressControl('Show as grid')

  expect(listShownDays()).toEqual(['Day 46'])
})

test('clearing the filter shows every record again', async () => {
  await filterBy('Favorites')
  await pressControl('Clear the filter')

  // A recycled row keeps its index in the tree, so the tree's order is no longer the screen's.
  expect(listShownDays().sort()).toEqual(['Day 10', 'Day 46', 'Day 92', 'Day 93', 'Day 94'])
})

test('the viewer pages through the filtered photos only', async () => {
  await filterBy('Favorites')
  await pressControl(/^Day 94,/)

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
})

test('Play is off while the filter leaves no photo', async () => {
  await filterBy('Firsts')

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled()
})
