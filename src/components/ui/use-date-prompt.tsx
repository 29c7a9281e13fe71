import { useState, type JSX } from 'react'

import { createCalendarDate, getWallClockDate, isFutureDay } from '@/domain/timestamps'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'

import { AppText } from './AppText'
import { Button } from './Button'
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
  const { showSheet } = useOverlays()
  return prompt => showSheet<string>(close => <DatePromptContent {...prompt} close={close} />)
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
  const isFuture = isFutureDay(date, openedAt)
  const hasUnsavedDate = changedDate !== null && changedDate !== initialDate

  useDismissHandler(hasUnsavedDate ? () => setIsDismissalRefused(true) : null)

  function changeDate(value: Date): void {
    if (datePicker.isInline) setChangedDate(createCalendarDate(value))
    else close(createCalendarDate(value))
  }

  return (
    <SheetContent title={title} message={message}>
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
      {(isFuture || isDismissalRefused) && (
        <AppText role="alert" variant="detail" color={isFuture ? 'error' : 'onSurfaceVariant'}>
          {isFuture ? strings.common.futureDate : strings.common.saveOrCancel}
        </AppText>
      )}
      {datePicker.isInline && (
        <>
          <Button label={strings.common.save} isDisabled={isFuture} onPress={() => close(date)} />
          <Button variant="text" label={strings.common.cancel} onPress={() => close()} />
        </>
      )}
    </SheetContent>
  )
}
