import { getCatEntries } from '@/domain/library'
import type { Cat, JournalEntry } from '@/domain/schemas'
import { getWeightSystem, listWeightEntries } from '@/domain/weight'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { strings } from '@/i18n/strings'
import { getCurrentTimestamp } from '@/store/app-context'
import { addEntry, deleteEntry, undeleteEntry, updateEntry } from '@/store/entry-actions'
import { setViewPreferences } from '@/store/settings-actions'

import { createEditDraft, createEmptyDraft, type EntryPreset } from './entry-drafts'
import { EntryForm } from './EntryForm'
import { useUndoToast } from '../ui/use-undo-toast'

/** Each resolves after its sheet has closed, with the entry if one was saved. */
interface EntrySheets {
  showAddSheet: (preset: EntryPreset) => Promise<JournalEntry | undefined>
  showEditSheet: (entry: JournalEntry) => Promise<JournalEntry | undefined>
}

export function useEntrySheets(cat: Cat): EntrySheets {
  const context = useAppContext()
  const { showSheet, showToast } = useOverlays()
  const showUndoToast = useUndoToast()
  const system = useWeightSystem()
  const listEntries = (): readonly JournalEntry[] =>
    getCatEntries(context.store.getState().library, cat.id)

  /** A newly typed weight switches the app to its units, so that it reads back as typed. */
  function applyInputUnit(entry: JournalEntry, previousEntry?: JournalEntry): void {
    if (entry.kind !== 'weight') return
    if (previousEntry?.kind === 'weight' && previousEntry.weightGrams === entry.weightGrams) return
    const weightSystem = getWeightSystem(entry.inputUnit)
    if (weightSystem !== system) setViewPreferences(context, { weightSystem })
  }

  function confirmSave(entry: JournalEntry, previousEntry?: JournalEntry): void {
    applyInputUnit(entry, previousEntry)
    context.services.haptics.play('success')
    showToast({ message: strings.journal.savedMessages[entry.kind] })
  }

  async function showAddSheet(preset: EntryPreset): Promise<JournalEntry | undefined> {
    const entries = listEntries()
    const initialDraft = createEmptyDraft(preset, {
      occurredAt: getCurrentTimestamp(context),
      system,
      latestWeight: listWeightEntries(entries).at(-1),
    })
    const addedEntry = await showSheet<JournalEntry>(close => (
      <EntryForm
        title={strings.journal.formatAddTitle(cat.name)}
        initialDraft={initialDraft}
        otherEntries={entries}
        onSave={async content => close(await addEntry(context, cat.id, content))}
        onCancel={() => close()}
      />
    ))
    if (addedEntry) confirmSave(addedEntry)
    return addedEntry
  }

  async function showEditSheet(entry: JournalEntry): Promise<JournalEntry | undefined> {
    const outcome = await showSheet<JournalEntry | 'delete'>(close => (
      <EntryForm
        title={strings.journal.editTitles[entry.kind]}
        initialDraft={createEditDraft(entry)}
        otherEntries={listEntries().filter(({ id }) => id !== entry.id)}
        onSave={async content => close(await updateEntry(context, entry, content))}
        onCancel={() => close()}
        onDelete={() => close('delete')}
      />
    ))
    if (outcome === 'delete') {
      await deleteEntry(context, entry.id)
      const message = strings.journal.deletedMessages[entry.kind]
      showUndoToast(message, () => undeleteEntry(context, entry))
      return undefined
    }
    if (outcome) confirmSave(outcome, entry)
    return outcome
  }

  return { showAddSheet, showEditSheet }
}
