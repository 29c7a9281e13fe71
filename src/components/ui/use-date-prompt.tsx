import { useState, type JSX } from 'react'

import { createCalendarDate, getWallClockDate, isFutureDay } from '@/domain/timestamps'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'

import { Button } from './Button'
import { DateField } from './DateField'
import { SheetContent } from './SheetContent'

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

function DatePromptContent(props: DatePrompt & { close: CloseSheet<string> }): JSX.Element {
  const { title, message, initialDate, close } = props
  const { clock } = useServices()
  const [date, setDate] = useState(initialDate)
  const isFuture = date !== null && isFutureDay(date, clock.getCurrentTime())
  return (
    <SheetContent title={title} message={message}>
      <DateField
        mode="date"
        label={title}
        isLabelHidden
        isInitiallyOpen
        icon="calendar-edit"
        value={date === null ? null : getWallClockDate(date)}
        valueText={date === null ? null : formatLongDate(date)}
        error={isFuture ? strings.common.futureDate : null}
        onChange={value => setDate(createCalendarDate(value))}
      />
      <Button
        label={strings.common.save}
        isDisabled={date === null || isFuture}
        onPress={() => close(date ?? undefined)}
      />
    </SheetContent>
  )
}
