import { renderHook } from '@testing-library/react-native'
import { Keyboard, TextInput } from 'react-native'

import { useFocusedInputScroll } from '../use-focused-input-scroll'

const INPUT = { measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 50) }

afterEach(() => jest.restoreAllMocks())

function renderScrollHook(viewportHeight, focusedInput = INPUT) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput)
  const addListener = jest.spyOn(Keyboard, 'addListener')
  const { result, rerender } = renderHook(useFocusedInputScroll, { initialProps: viewportHeight })
  const scrollTo = jest.fn()
  result.current.ref.current = { scrollTo }
  result.current.innerViewRef.current = {}

  function showKeyboard() {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true)
    addListener.mock.calls.findLast(([eventName]) => eventName === 'keyboardDidShow')[1]()
  }

  return { scrollTo, showKeyboard, resizeViewport: rerender }
}

test('scrolls to the input when the viewport shrinks before the keyboard event, as on iOS', () => {
  const { scrollTo, showKeyboard, resizeViewport } = renderScrollHook(600)

  resizeViewport(300)
  showKeyboard()

  expect(scrollTo.mock.calls).toEqual([[{ y: 182 }]])
})

test('scrolls to the input when the viewport shrinks after the keyboard event, as on Android', () => {
  const { scrollTo, showKeyboard, resizeViewport } = renderScrollHook(600)

  showKeyboard()
  resizeViewport(300)

  expect(scrollTo.mock.calls).toEqual([[{ y: 182 }]])
})

test('does not scroll to an input that fits in the viewport', () => {
  const { scrollTo, showKeyboard } = renderScrollHook(500)

  showKeyboard()

  expect(scrollTo).not.toHaveBeenCalled()
})

test('does not scroll when no input has focus', () => {
  const { scrollTo, showKeyboard } = renderScrollHook(300, null)

  showKeyboard()

  expect(scrollTo).not.toHaveBeenCalled()
})
