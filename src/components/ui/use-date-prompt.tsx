import { useState, type JSX } from 'react'

import { getDateError } from '@/domain/date-input'
import { createCalendarDate, getWallClockDate } from '@/domain/timestamps'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'

import { AlertText } from './AlertText'
import { SaveActions } from './SaveActions'
import { useDismissHandler } from './Sheet'
import { SheetContent } from './SheetContent'
import { SheetSwipeBlocker } from './SheetSwipeBlocker'

interface DatePrompt {
  title: string
  message?: string
  /** `YYYY-MM-DD`. */
  initialDate: string | null
}

/** Returns a function that asks for a day up to today, and resolves with it as `YYYY-MM-DD`. */
export function useDatePrompt(): (prompt: DatePrompt) => Promise<string | undefined> {
  const { clock } = useServices()
  const { showSheet, showToast } = useOverlays()
  return async prompt => {
    const date = await showSheet<string>(close => <DatePromptContent {...prompt} close={close} />)
    // A system dialog closes the sheet with any day, so its error is shown afterwards.
    const dateError = date === undefined ? null : getDateError(date, clock.getCurrentTime())
    if (dateError === null) return date
    showToast({ message: strings.common.dateErrors[dateError], tone: 'error' })
    return undefined
  }
}

/** One button saves: Save under an inline picker, or the OK of a system dialog. */
function DatePromptContent(props: DatePrompt & { close: CloseSheet<string> }): JSX.Element {
  const { title, message, initialDate, close } = props
  const { clock, datePicker } = useServices()
  const theme = useTheme()
  const [openedAt] = useState(() => clock.getCurrentTime())
  const [changedDate, setChangedDate] = useState<string | null>(null)
  const [isDismissalRefused, setIsDismissalRefused] = useState(false)
  const date = changedDate ?? initialDate ?? createCalendarDate(openedAt)
  const dateError = getDateError(date, openedAt)
  const hasUnsavedDate = changedDate !== null && changedDate !== initialDate

  useDismissHandler(hasUnsavedDate ? () => setIsDismissalRefused(true) : null)

  function changeDate(value: Date): void {
    if (datePicker.isInline) setChangedDate(createCalendarDate(value))
    else close(createCalendarDate(value))
  }

  return (
    <SheetContent
      title={title}
      message={message}
      actions={
        <>
          {(dateError || isDismissalRefused) && (
            <AlertText color={dateError ? 'error' : 'onSurfaceVariant'}>
              {dateError ? strings.common.dateErrors[dateError] : strings.common.saveOrCancel}
            </AlertText>
          )}
          {datePicker.isInline && (
            <SaveActions
              isDisabled={dateError !== null}
              onSave={() => close(date)}
              onCancel={() => close()}
            />
          )}
        </>
      }
    >
      <SheetSwipeBlocker>
        <datePicker.Picker
          mode="date"
          value={getWallClockDate(date)}
          maximumDate={openedAt}
          accessibilityLabel={strings.common.chooseDate}
          colorScheme={theme.colorScheme}
          accentColor={theme.link}
          onChange={changeDate}
          onClose={() => close()}
        />
      </SheetSwipeBlocker>
    </SheetContent>
  )
}
