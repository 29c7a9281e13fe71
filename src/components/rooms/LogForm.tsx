import { useState, type JSX, type ReactNode } from 'react'

import { getTextError, MAX_NOTE_LENGTH } from '@/domain/text'
import { createTimestamp, getWallClockDate } from '@/domain/timestamps'
import { useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useToday } from '@/hooks/use-today'
import { formatLogTime } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'
import type { LogInput } from '@/store/log-actions'

import { Button } from '../ui/Button'
import { DateField } from '../ui/DateField'
import { useDismissHandler } from '../ui/Sheet'
import { SheetContent } from '../ui/SheetContent'
import { TextField } from '../ui/TextField'

interface LogFormProps {
  catName: string
  shapeName: string
  initialInput: LogInput
  /** The sheet closes after this resolves. A rejection leaves it open with its input. */
  onSave: (input: LogInput) => Promise<void>
  close: () => void
  /** Further buttons. Cancel replaces them after an edit, which they would discard. */
  children?: ReactNode
}

/** The content of the sheet that adds or edits a log. */
export function LogForm(props: LogFormProps): JSX.Element {
  const { catName, shapeName, initialInput, onSave, close, children } = props
  const { clock } = useServices()
  const today = useToday()
  const [note, setNote] = useState(initialInput.note)
  const [loggedAt, setLoggedAt] = useState(initialInput.loggedAt)
  const [hint, setHint] = useState<string>()
  const [isSaved, setIsSaved] = useState(false)
  const isTimeChanged = loggedAt !== initialInput.loggedAt
  const isEdited = isTimeChanged || note !== initialInput.note
  // An unchanged time stays valid after the device's clock is set back.
  const isFuture = isTimeChanged && Date.parse(loggedAt) > clock.getCurrentTime().getTime()

  useDismissHandler(isEdited ? () => setHint(strings.common.saveOrCancel) : null)

  const save = useAsyncAction(async () => {
    // The button still takes presses while the sheet slides away.
    if (isSaved || isFuture || getTextError(note, MAX_NOTE_LENGTH) === 'tooLong') return
    await onSave({ note, loggedAt })
    setIsSaved(true)
    close()
  })

  return (
    <SheetContent title={strings.rooms.log.formatTitle(catName)} message={shapeName}>
      <TextField
        label={strings.rooms.log.note}
        isLabelHidden
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        placeholder={strings.rooms.log.notePlaceholder}
        hint={isEdited ? hint : undefined}
      />
      <DateField
        mode="datetime"
        label={strings.rooms.log.time}
        isLabelHidden
        icon="clock-outline"
        value={getWallClockDate(loggedAt)}
        valueText={formatLogTime(loggedAt, today)}
        error={isFuture ? strings.rooms.log.futureTime : null}
        onChange={date => setLoggedAt(createTimestamp(date))}
      />
      <Button label={strings.common.save} isBusy={save.isRunning} onPress={() => save.run()} />
      {isEdited ? (
        <Button variant="text" label={strings.common.cancel} onPress={() => close()} />
      ) : (
        children
      )}
    </SheetContent>
  )
}
