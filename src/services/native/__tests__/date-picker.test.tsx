import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, render, screen } from '@testing-library/react-native'

import { DialogDatePicker } from '../DialogDatePicker'
import { InlineDatePicker } from '../InlineDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}))

jest.useFakeTimers()

const PICKED_DATE = new Date(2027, 0, 5, 9, 0)
const PICKED_DATE_TIME = new Date(2027, 0, 5, 18, 30)

function renderPicker(Picker, mode) {
  const props = {
    mode,
    value: new Date(2027, 0, 1, 9, 0),
    maximumDate: new Date(2027, 0, 10),
    onChange: jest.fn(),
    onClose: jest.fn(),
    onError: jest.fn(),
  }
  render(<Picker {...props} />)
  return props
}

function openDialogPicker(mode) {
  const props = renderPicker(DialogDatePicker, mode)
  jest.runOnlyPendingTimers()
  return props
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

function confirmDialog(date) {
  return act(async () => getOpenDialog().onValueChange({}, date))
}

beforeEach(() => jest.clearAllMocks())

describe('InlineDatePicker', () => {
  it('reports the date without its event', () => {
    const { onChange } = renderPicker(InlineDatePicker, 'date')
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, PICKED_DATE)
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]])
  })
})

describe('DialogDatePicker', () => {
  it('opens no dialog within the first frame, before a sheet has its window', () => {
    renderPicker(DialogDatePicker, 'date')
    jest.advanceTimersByTime(17)
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled()
  })

  it('opens no dialog after unmount', () => {
    renderPicker(DialogDatePicker, 'date')
    screen.unmount()
    jest.runOnlyPendingTimers()
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled()
  })

  it('limits the dialog to maximumDate', () => {
    const { maximumDate } = openDialogPicker('date')
    expect(getOpenDialog()).toMatchObject({ mode: 'date', maximumDate })
  })

  it('reports a confirmed date, then closes', async () => {
    const { onChange, onClose } = openDialogPicker('date')
    await confirmDialog(PICKED_DATE)
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]])
    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('asks for the time on the picked date in datetime mode', async () => {
    openDialogPicker('datetime')
    await confirmDialog(PICKED_DATE)
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE })
  })

  it('reports one change for both dialogs', async () => {
    const { onChange } = openDialogPicker('datetime')
    await confirmDialog(PICKED_DATE)
    await confirmDialog(PICKED_DATE_TIME)
    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]])
  })

  it.each(['onDismiss', 'onError'])('closes without a change on %s', async handlerName => {
    const { onChange, onClose } = openDialogPicker('datetime')
    await confirmDialog(PICKED_DATE)
    await act(async () => getOpenDialog()[handlerName]())
    expect(onChange).not.toHaveBeenCalled()
    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('calls the latest handler without reopening', async () => {
    const props = openDialogPicker('date')
    const latestOnChange = jest.fn()
    screen.rerender(<DialogDatePicker {...props} onChange={latestOnChange} />)
    await confirmDialog(PICKED_DATE)
    expect(latestOnChange).toHaveBeenCalledWith(PICKED_DATE)
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('dismisses the dialog on unmount', () => {
    openDialogPicker('date')
    screen.unmount()
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })

  it('reports nothing after unmount', async () => {
    const { onClose } = openDialogPicker('date')
    screen.unmount()
    await confirmDialog(PICKED_DATE)
    expect(onClose).not.toHaveBeenCalled()
  })
})
