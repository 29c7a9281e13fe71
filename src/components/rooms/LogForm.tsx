import { useState, type JSX, type ReactNode } from 'react'

import { getDateError } from '@/domain/date-input'
import type { RoamLog } from '@/domain/schemas'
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
import { SaveActions } from '../ui/SaveActions'
import { useDismissHandler } from '../ui/Sheet'
import { SheetContent } from '../ui/SheetContent'
import { TextField } from '../ui/TextField'

interface LogFormProps {
  title: string
  shapeTitle: string
  saveLabel: string
  /** Without it the form adds a log, at the time of saving unless the user picks one. */
  log?: RoamLog
  /** The sheet closes after this resolves. A rejection leaves it open with its input. */
  onSave: (input: LogInput) => Promise<void>
  close: () => void
  /** Further controls. Cancel replaces them after an edit, which they would discard. */
  children?: ReactNode
}

function getTimeErrorMessage(loggedAt: string, now: Date): string | null {
  if (Date.parse(loggedAt) > now.getTime()) return strings.rooms.log.futureTime
  const dateError = getDateError(loggedAt, now)
  return dateError && strings.common.dateErrors[dateError]
}

/** The content of the sheet that adds or edits a log. */
export function LogForm(props: LogFormProps): JSX.Element {
  const { title, shapeTitle, saveLabel, log, onSave, close, children } = props
  const { clock } = useServices()
  const today = useToday()
  const initialNote = log?.note ?? ''
  const [note, setNote] = useState(initialNote)
  const [loggedAt, setLoggedAt] = useState(log?.loggedAt)
  const [openedAt] = useState(() => clock.getCurrentTime())
  const [hint, setHint] = useState<string>()
  const [isSaved, setIsSaved] = useState(false)
  const isTimeChanged = loggedAt !== undefined && loggedAt !== log?.loggedAt
  const isEdited = isTimeChanged || note !== initialNote
  // An unchanged time stays valid after the device's clock is set back.
  const timeError = isTimeChanged ? getTimeErrorMessage(loggedAt, clock.getCurrentTime()) : null

  useDismissHandler(isEdited ? () => setHint(strings.common.saveOrCancel) : null)

  const save = useAsyncAction(async () => {
    // The button still takes presses while the sheet slides away.
    if (isSaved || timeError || getTextError(note, MAX_NOTE_LENGTH) === 'tooLong') return
    await onSave({ note, loggedAt: loggedAt ?? createTimestamp(clock.getCurrentTime()) })
    setIsSaved(true)
    close()
  })

  const saveActions = (
    <SaveActions
      saveLabel={saveLabel}
      isBusy={save.isRunning}
      onSave={save.run}
      onCancel={() => close()}
    />
  )

  return (
    <SheetContent title={title} message={shapeTitle} actions={isEdited ? saveActions : undefined}>
      <TextField
        label={strings.rooms.log.note}
        isLabelHidden
        isMultiline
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
        value={loggedAt === undefined ? openedAt : getWallClockDate(loggedAt)}
        valueText={loggedAt === undefined ? strings.rooms.log.now : formatLogTime(loggedAt, today)}
        error={timeError}
        onChange={date => setLoggedAt(createTimestamp(date))}
      />
      {!isEdited && (
        <>
          <Button label={saveLabel} isBusy={save.isRunning} onPress={save.run} />
          {children}
        </>
      )}
    </SheetContent>
  )
}
