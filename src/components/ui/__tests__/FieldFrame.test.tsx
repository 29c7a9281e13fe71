import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { ThemeProvider } from '@/theme/ThemeProvider'

import { FieldFrame } from '../FieldFrame'

test('announces an error to screen readers', () => {
  const error = 'Give your cat a name.'

  render(<FieldFrame label="Name" error={error} isActive={false} />, { wrapper: ThemeProvider })

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[error]])
})
