import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { ThemeProvider } from '@/theme/ThemeProvider'

import { Slider, SLIDER_THUMB_SIZE } from '../Slider'

test('ends a tap at the touched value, whatever position the final event has', async () => {
  const onChangeEnd = jest.fn()
  const thumbs = [{ value: 0, label: 'Position', valueText: 'Day 1' }]
  render(
    <Slider
      testID="slider"
      thumbs={thumbs}
      maxValue={10}
      onChange={jest.fn()}
      onChangeEnd={onChangeEnd}
    />,
    { wrapper: ThemeProvider }
  )
  const layout = { width: 100 + SLIDER_THUMB_SIZE, height: 44 }
  await act(async () =>
    fireEvent(screen.getByTestId('slider'), 'layout', { nativeEvent: { layout } })
  )
  const { handlers } = getByGestureTestId('slider')

  act(() => {
    handlers.onBegin({ x: 70 + SLIDER_THUMB_SIZE / 2 })
    handlers.onFinalize({ x: 0 }, false)
  })

  expect(onChangeEnd.mock.calls).toEqual([[7, 7]])
})
