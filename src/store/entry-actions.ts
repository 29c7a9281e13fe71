import type { EntryContent } from '@/domain/entry-draft'
import { RecordNotFoundError } from '@/domain/errors'
import { getCatEntries } from '@/domain/library'
import type { JournalEntry } from '@/domain/schemas'

import { applyEdits, createRecordFields, type AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { deleteRecord, finishDeletions } from './deletions'
import { commitChanges, runTransaction } from './transactions'

export function addEntry(
  context: AppContext,
  catId: string,
  content: EntryContent
): Promise<JournalEntry> {
  return runTransaction(context, async ({ library }) => {
    requireCat(library, catId)
    const entry = { ...createRecordFields(context), catId, ...content }
    await commitChanges(context, { entries: [entry] })
    return entry
  })
}

/** `content` has the kind of `entry`. */
export function updateEntry(
  context: AppContext,
  entry: JournalEntry,
  content: EntryContent
): Promise<JournalEntry> {
  return runTransaction(context, async ({ library }) => {
    const storedEntry = getCatEntries(library, entry.catId).find(({ id }) => id === entry.id)
    if (!storedEntry) throw new RecordNotFoundError(`entry not found: entryId=${entry.id}`)
    const editedEntry = applyEdits(context, storedEntry, content)
    await commitChanges(context, { entries: [editedEntry] })
    return editedEntry
  })
}

export function deleteEntry(context: AppContext, entryId: string): Promise<void> {
  return deleteRecord(context, 'entries', entryId)
}

export function undeleteEntry(context: AppContext, entry: JournalEntry): Promise<void> {
  return runTransaction(context, async ({ library }) => {
    requireCat(library, entry.catId)
    await finishDeletions(context)
    await commitChanges(context, { entries: [entry] })
  })
}
