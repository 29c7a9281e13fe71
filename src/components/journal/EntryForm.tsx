import isEqual from 'fast-deep-equal'
import { useState, type JSX } from 'react'

import { getDateError } from '@/domain/date-input'
import {
  ENTRY_KINDS,
  parseEntryDraft,
  type EntryContent,
  type EntryDraft,
  type EntryDraftResult,
} from '@/domain/entry-draft'
import { listAvailableMilestoneTypes } from '@/domain/milestones'
import { getEditedTakenAt } from '@/domain/photo-date'
import type { JournalEntry } from '@/domain/schemas'
import { MAX_ENTRY_NOTE_LENGTH } from '@/domain/text'
import { createCalendarDate, getWallClockDate, replaceCalendarDate } from '@/domain/timestamps'
import { getWeightSystem, listWeightEntries } from '@/domain/weight'
import { useServices } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useToday } from '@/hooks/use-today'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { formatWeight } from '@/i18n/entry-captions'
import { formatRecentDate } from '@/i18n/formats'
import { formatRelativeDay } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'

import { MilestoneField } from './MilestoneField'
import { WeightField } from './WeightField'
import { AlertText } from '../ui/AlertText'
import { Button } from '../ui/Button'
import { DateField } from '../ui/DateField'
import { SaveActions } from '../ui/SaveActions'
import { SegmentedControl } from '../ui/SegmentedControl'
import { useDismissHandler } from '../ui/Sheet'
import { SheetContent } from '../ui/SheetContent'
import { TextField } from '../ui/TextField'

const KIND_OPTIONS = ENTRY_KINDS.map(kind => ({
  value: kind,
  label: strings.journal.kindNames[kind],
}))

interface EntryFormProps {
  title: string
  initialDraft: EntryDraft
  /** The cat's entries, without the one that is being edited. */
  otherEntries: readonly JournalEntry[]
  /** Closes the sheet when it succeeds. A rejection leaves the form open with its input. */
  onSave: (content: EntryContent) => Promise<void>
  onCancel: () => void
  /** Given for a stored entry, whose kind is fixed. */
  onDelete?: () => void
}

function getWeightMessage(draft: EntryDraft, result: EntryDraftResult | null): string | null {
  const { errors, outOfRange, formatGramsQuestion } = strings.journal.weight
  if (result?.status === 'probablyGrams') {
    return formatGramsQuestion(formatWeight(result.weight, 'metric'))
  }
  if (result?.status !== 'invalid' || result.field !== 'weight') return null
  return result.error === 'outOfRange'
    ? outOfRange[getWeightSystem(draft.weight.unit)]
    : errors[result.error]
}

/** The content of the sheet that adds or edits a journal entry. */
export function EntryForm(props: EntryFormProps): JSX.Element {
  const { title, initialDraft, otherEntries, onSave, onCancel, onDelete } = props
  const journalStrings = strings.journal
  const { clock } = useServices()
  const today = useToday()
  const system = useWeightSystem()
  const [draft, setDraft] = useState(initialDraft)
  /** The result of the last attempt to save, until the draft changes. */
  const [rejection, setRejection] = useState<EntryDraftResult | null>(null)
  const [isDismissalRefused, setIsDismissalRefused] = useState(false)
  const [isSaved, setIsSaved] = useState(false)
  const isNew = onDelete === undefined
  const isEdited = !isEqual({ ...draft, kind: initialDraft.kind }, initialDraft)
  // An unchanged date stays valid after the owner travels west.
  const dateError =
    draft.occurredAt === initialDraft.occurredAt
      ? null
      : getDateError(draft.occurredAt, clock.getCurrentTime())
  const invalidField = rejection?.status === 'invalid' ? rejection.field : null
  const latestWeight = isNew ? listWeightEntries(otherEntries).at(-1) : undefined

  useDismissHandler(isEdited ? () => setIsDismissalRefused(true) : null)

  function changeDraft(changes: Partial<EntryDraft>): void {
    setDraft(previousDraft => ({ ...previousDraft, ...changes }))
    setRejection(null)
  }

  function changeDate(date: Date): void {
    const now = clock.getCurrentTime()
    const day = createCalendarDate(date)
    const occurredAt = getDateError(day, now)
      ? replaceCalendarDate(draft.occurredAt, day)
      : getEditedTakenAt(initialDraft.occurredAt, day, now)
    changeDraft({ occurredAt })
  }

  const save = useAsyncAction(async (content: EntryContent) => {
    // The button still takes presses while the sheet slides away.
    if (isSaved || dateError) return
    await onSave(content)
    setIsSaved(true)
  })

  function submitDraft(): void {
    const result = parseEntryDraft(draft)
    if (result.status === 'valid') save.run(result.content)
    else setRejection(result)
  }

  const actions = (
    <>
      {isEdited && isDismissalRefused && (
        <AlertText color="onSurfaceVariant">{strings.common.saveOrCancel}</AlertText>
      )}
      <SaveActions
        isBusy={save.isRunning}
        onSave={submitDraft}
        onCancel={onCancel}
        onDelete={isEdited ? undefined : onDelete}
      />
    </>
  )

  return (
    <SheetContent title={title} actions={actions}>
      {isNew && (
        <SegmentedControl
          label={journalStrings.kindLabel}
          options={KIND_OPTIONS}
          value={draft.kind}
          onChange={kind => changeDraft({ kind })}
        />
      )}
      {draft.kind === 'weight' && (
        <WeightField
          value={draft.weight}
          hint={
            latestWeight &&
            journalStrings.weight.formatPrevious(
              formatWeight(latestWeight, system),
              formatRecentDate(latestWeight.occurredAt, today)
            )
          }
          error={getWeightMessage(draft, rejection)}
          autoFocus={isNew}
          onChange={weight => changeDraft({ weight })}
        />
      )}
      {rejection?.status === 'probablyGrams' && (
        <Button
          variant="secondary"
          label={journalStrings.weight.formatSaveAs(formatWeight(rejection.weight, 'metric'))}
          onPress={() => save.run(rejection.content)}
        />
      )}
      {draft.kind === 'milestone' && (
        <MilestoneField
          draft={draft}
          availableTypes={listAvailableMilestoneTypes(otherEntries)}
          isMissing={invalidField === 'milestoneType' || invalidField === 'title'}
          onChange={changeDraft}
        />
      )}
      <TextField
        label={journalStrings.note.label}
        isLabelHidden
        value={draft.note}
        onChangeText={note => changeDraft({ note })}
        maxLength={MAX_ENTRY_NOTE_LENGTH}
        isMultiline
        placeholder={
          draft.kind === 'note'
            ? journalStrings.note.placeholder
            : journalStrings.note.optionalPlaceholder
        }
        error={invalidField === 'note' ? journalStrings.note.required : null}
        autoFocus={isNew && draft.kind === 'note'}
      />
      <DateField
        mode="date"
        label={journalStrings.date}
        isLabelHidden
        icon="calendar-outline"
        value={getWallClockDate(draft.occurredAt)}
        valueText={formatRelativeDay(draft.occurredAt, today)}
        error={dateError && strings.common.dateErrors[dateError]}
        onChange={changeDate}
      />
    </SheetContent>
  )
}
