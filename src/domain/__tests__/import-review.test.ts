import { createReviewItems } from '../import-review'

test('accepts a past instant that carries tomorrow’s date from another time zone', () => {
  setTimeZone('America/Los_Angeles')
  const candidate = {
    uri: 'a',
    name: 'a',
    takenAt: '2025-03-11T08:00:00.000+13:00',
    inspection: null,
  }

  const [item] = createReviewItems([candidate], new Set(), new Date('2025-03-10T15:00-07:00'))

  expect(item.status).toBe('ready')
})
