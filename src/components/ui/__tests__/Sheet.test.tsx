import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Keyboard, Modal, Text, TextInput } from 'react-native'
import ActionSheet from 'react-native-actions-sheet'
import { GestureDetector } from 'react-native-gesture-handler'

import { AppReactContext } from '@/hooks/use-app-context'
import { ThemeProvider } from '@/theme/ThemeProvider'

import { createFakeServices } from '../../../../dev/services.fake'
import { DateField } from '../DateField'
import { Sheet } from '../Sheet'
import { TextField } from '../TextField'

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

afterEach(() => {
  jest.useRealTimers()
})

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))
const queryTouchBlocker = () => screen.queryByTestId('sheet-touch-blocker')

function renderSheet(content, options = {}) {
  render(
    <AppReactContext value={{ services: createFakeServices() }}>
      <ThemeProvider>
        <Sheet {...options} renderContent={() => content} overlay={null} onClosed={jest.fn()} />
      </ThemeProvider>
    </AppReactContext>
  )
}

/** The sheet's own gesture is the outermost one. */
function isSheetPanBlocked() {
  const [sheetPan, ...innerGestures] = screen
    .UNSAFE_getAllByType(GestureDetector)
    .map(detector => detector.props.gesture)
  return innerGestures.some(({ config }) => config.blocksHandlers?.includes(sheetPan.config.ref))
}

test('dismisses a keyboard that was open before it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  renderSheet(<Text>Content</Text>)

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

describe('settling', () => {
  test('blocks touches 230 ms after it opens', async () => {
    renderSheet(<Text>Content</Text>)
    await advanceTime(230)

    expect(queryTouchBlocker()).toBeOnTheScreen()
  })

  test('takes touches once it has settled', async () => {
    renderSheet(<Text>Content</Text>)
    await advanceTime(400)

    expect(queryTouchBlocker()).toBeNull()
  })

  test('counts the delay from a late native presentation', async () => {
    renderSheet(<Text>Content</Text>)
    await advanceTime(300)
    fireEvent(screen.UNSAFE_getByType(Modal), 'show')
    await advanceTime(230)

    expect(queryTouchBlocker()).toBeOnTheScreen()
  })

  test.each([
    [230, 0],
    [400, 1],
  ])('after %i ms, has focused a text field %i times', async (elapsedMs, expectedCount) => {
    renderSheet(<TextField label="Name" value="" maxLength={9} autoFocus />)
    const { focus } = screen.UNSAFE_getByType(TextInput).instance

    await advanceTime(elapsedMs)

    expect(focus).toHaveBeenCalledTimes(expectedCount)
  })
})

describe('pan gesture', () => {
  function openCalendar() {
    renderSheet(<DateField onChange={jest.fn()} label="Date" mode="date" icon="cat" value={null} />)
    fireEvent.press(screen.getByRole('button', { name: /^Date,/ }))
  }

  test('is free in a swipeable sheet', () => {
    renderSheet(<Text>Content</Text>)

    expect(isSheetPanBlocked()).toBe(false)
  })

  test('is blocked over the content of a sheet that is not swipeable', () => {
    renderSheet(<Text>Content</Text>, { isSwipeable: false })

    expect(isSheetPanBlocked()).toBe(true)
  })

  test('is blocked over an inline calendar', () => {
    openCalendar()

    expect(isSheetPanBlocked()).toBe(true)
  })

  test('does not move the sheet while the calendar is open', () => {
    openCalendar()

    expect(screen.UNSAFE_getByType(ActionSheet).props.gestureEnabled).toBe(false)
  })

  test('moves the sheet again after the calendar closes', () => {
    openCalendar()

    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(screen.UNSAFE_getByType(ActionSheet).props.gestureEnabled).toBe(true)
  })
})
