import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { listButtonNames, openJournal } from '../../../testing/journal'

// The app creates each formatter once, so a device calendar holds for a whole test file.
const { DateTimeFormat } = Intl
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation((_locale, options) => new DateTimeFormat('en-US-u-ca-persian', options))

async function openTimeline() {
  const services = createFakeServices()
  services.clock.setTime(new Date('2026-05-01T12:00:00Z'))
  const photos = [{ date: '2026-04-05' }, { date: '2026-04-28' }]
  await openJournal(services, { startDate: '2026-04-01', photos })
}

describe('on a phone with the Persian calendar', () => {
  test('5 and 28 April 2026 are each under the heading of their own month', async () => {
    await openTimeline()

    const rowNames = listButtonNames(/^(Day \d+,|\w+ 1405)/).map(name => name.split(',')[0])

    // The heading at the top of the list has a sticky copy.
    expect([...new Set(rowNames)]).toEqual([
      'Ordibehesht 1405 AP',
      'Day 28',
      'Farvardin 1405 AP',
      'Day 5',
    ])
  })

  test('the month picker offers the Persian months', async () => {
    await openTimeline()
    fireEvent.press(screen.getAllByRole('button', { name: /^Farvardin 1405/ })[0])
    await screen.findByRole('radio', { name: '1405 AP' })

    expect(listButtonNames(/^Go to/)).toEqual([
      'Go to Farvardin 1405 AP',
      'Go to Ordibehesht 1405 AP',
    ])
  })
})
