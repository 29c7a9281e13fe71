import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { ThemeProvider } from '@/theme/ThemeProvider'

import { AlertText } from '../AlertText'
import { Banner } from '../Banner'

beforeEach(() => jest.clearAllMocks())

const renderThemed = element => render(element, { wrapper: ThemeProvider })
const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat()

test('announces each new text of an alert once', () => {
  const { rerender } = renderThemed(<AlertText>First</AlertText>)

  rerender(<AlertText>First</AlertText>)
  rerender(<AlertText>Second</AlertText>)

  expect(listAnnouncements()).toEqual(['First', 'Second'])
})

test('announces the title and message of a banner with isAnnounced', () => {
  renderThemed(<Banner icon="cat" title="Not saved." message="Try again." isAnnounced />)

  expect(listAnnouncements()).toEqual(['Not saved. Try again.'])
})

test('does not announce a banner by default', () => {
  renderThemed(<Banner icon="cat" title="Back up your photos." />)

  expect(listAnnouncements()).toEqual([])
})
