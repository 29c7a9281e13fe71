import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { ThemeProvider } from '@/theme/ThemeProvider'

import { Slider, SLIDER_THUMB_SIZE } from '../Slider'

/** Renders a slider from 0 to 10 whose track is 100 points wide. */
async function renderSlider(values) {
  const callbacks = { onChange: jest.fn(), onChangeEnd: jest.fn() }
  const thumbs = values.map(value => ({ value, label: 'Position', valueText: `Day ${value}` }))
  render(<Slider testID="slider" thumbs={thumbs} maxValue={10} {...callbacks} />, {
    wrapper: ThemeProvider,
  })
  const layout = { width: 100 + SLIDER_THUMB_SIZE, height: 44 }
  await act(async () =>
    fireEvent(screen.getByTestId('slider'), 'layout', { nativeEvent: { layout } })
  )
  return callbacks
}

function touchTrack(trackX, finalState) {
  const { handlers } = getByGestureTestId('slider')
  act(() => {
    handlers.onBegin({ x: trackX + SLIDER_THUMB_SIZE / 2 })
    handlers.onFinalize({ x: 0, state: finalState }, false)
  })
}

test('ends a tap at the touched value, whatever position the final event has', async () => {
  const { onChangeEnd } = await renderSlider([0])

  touchTrack(70, State.FAILED)

  expect(onChangeEnd.mock.calls).toEqual([[7, 7]])
})

test('ends a cancelled touch at the initial value', async () => {
  const { onChangeEnd } = await renderSlider([3])

  touchTrack(100, State.CANCELLED)

  expect(onChangeEnd.mock.calls).toEqual([[3, 3]])
})

test('restores both ends of a range after a cancelled touch', async () => {
  const { onChange } = await renderSlider([3, 6])

  touchTrack(0, State.CANCELLED)

  expect(onChange).toHaveBeenLastCalledWith(3, 6)
})
