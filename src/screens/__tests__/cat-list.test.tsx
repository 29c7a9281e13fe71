import { screen } from '@testing-library/react-native'

import { createReminder } from '@/domain/reminders'
import { journalEntrySchema } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { pressControl, renderApp } from '../../../testing/app'
import { createId, seedCat } from '../../../testing/library'

const WEEKLY = createReminder('weekly', '2025-03-09')

let services

beforeEach(() => {
  services = createFakeServices()
})

test('shows the age and the latest weight on the card', async () => {
  const { cat } = await seedCat(services, { birthDate: '2025-01-06', photoDates: ['2025-03-08'] })
  const entries = [800, 950].map((weightGrams, index) => {
    const occurredAt = `2025-03-0${index + 1}T12:00:00Z`
    const fields = { id: createId(), catId: cat.id, occurredAt, updatedAt: occurredAt }
    return journalEntrySchema.parse({ ...fields, kind: 'weight', weightGrams, inputUnit: 'g' })
  })
  await writeRecords(services.records, { entries })
  await renderApp(services)

  expect(screen.getByText('9 weeks old · 950 g')).toBeOnTheScreen()
})

test('shows the first and the middle print behind the latest', async () => {
  const photoDates = ['2025-03-02', '2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06']
  await seedCat(services, { photoDates })
  await renderApp(services)

  const captions = screen.getAllByText(/^Day [2-5]$/, { includeHiddenElements: true })
  expect(captions.map(caption => caption.props.children)).toEqual(['Day 2', 'Day 4'])
})

test('says that a photo is due after a week without one', async () => {
  await seedCat(services, { reminder: WEEKLY, photoDates: ['2025-03-01'] })
  await renderApp(services)

  expect(screen.getByRole('button', { name: 'Photo due for Miso' })).toBeOnTheScreen()
  expect(screen.getByText('Last photo 9 days ago')).toBeOnTheScreen()
})

test('shows the timeline after a capture from the card', async () => {
  await seedCat(services, { reminder: WEEKLY, photoDates: ['2025-03-08'] })
  await renderApp(services)
  await pressControl('Take a photo of Miso')
  await pressControl('Take photo')

  expect(await screen.findByRole('button', { name: /^Day 10,/ })).toBeOnTheScreen()
})

test('opens Then and now with the photo of a memory', async () => {
  const photoDates = ['2024-12-02', '2025-01-10', '2025-03-08']
  await seedCat(services, { startDate: '2024-12-01', photoDates })
  await renderApp(services)
  await pressControl(/^2 months ago today/)

  expect(await screen.findByRole('heading', { name: 'Then and now' })).toBeOnTheScreen()
  expect(screen.getAllByLabelText(/Day 41/)).not.toHaveLength(0)
})

describe('a birthday within a week', () => {
  beforeEach(async () => {
    const photoDates = ['2024-06-02', '2024-09-02', '2025-03-08']
    await seedCat(services, { startDate: '2024-03-13', startDateType: 'birth', photoDates })
    await renderApp(services)
  })

  test('says when it is', () => {
    expect(screen.getByText('Miso turns 1 in 3 days')).toBeOnTheScreen()
  })

  test('offers the video', async () => {
    await pressControl('Make a video')

    expect(await screen.findByRole('button', { name: 'Make video' })).toBeOnTheScreen()
  })

  test('offers the book of the first year', async () => {
    await pressControl('Make a book')

    expect(await screen.findAllByText(/Miso’s first year/)).not.toHaveLength(0)
  })
})
