import { screen } from '@testing-library/react-native'

import { writeRecords } from '@/storage/records'

import { openCat, pressControl, renderApp, waitUntilSheetCloses } from './app'
import { createEntry } from './entries'
import { createCat, readStoredRecords, seedPhoto } from './library'

/** Stores Miso, whose Day 1 is 1 March 2025, and opens the timeline. `date` means noon UTC. */
export async function openJournal(services, { photos = [], entries = [], ...catFields } = {}) {
  const cat = createCat(catFields)
  await writeRecords(services.records, {
    cats: [cat],
    entries: entries.map(({ date, ...fields }) =>
      createEntry({ catId: cat.id, occurredAt: `${date}T12:00:00.000Z`, ...fields })
    ),
  })
  for (const { date, ...fields } of photos) {
    await seedPhoto(services, { catId: cat.id, takenAt: `${date}T12:00:00.000Z`, ...fields })
  }
  await renderApp(services)
  await openCat()
}

export async function saveSheet(buttonName = 'Save') {
  await pressControl(buttonName)
  await waitUntilSheetCloses()
}

export async function readStoredEntries(services) {
  return (await readStoredRecords(services)).entries
}

/** Lists the names of the buttons that match `pattern`, in their order on the screen. */
export function listButtonNames(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map(button => button.props['aria-label'] ?? button.props.accessibilityLabel)
}
