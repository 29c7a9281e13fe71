import { listRecords, mergeRecords, type RecordSet } from '@/domain/library'
import type { Entitlement, Settings } from '@/domain/schemas'
import { listKeyedRecords, type RecordChanges } from '@/storage/record-format'
import { revertRecords, writeRecords } from '@/storage/records'

import type { AppContext, AppState } from './app-context'

export interface StateChanges extends Partial<RecordSet> {
  settings?: Settings
  entitlement?: Entitlement
}

/** Runs `task` with the latest state, and with no other transaction in progress. Do not nest. */
export function runTransaction<T>(
  context: AppContext,
  task: (state: AppState) => Promise<T>
): Promise<T> {
  return context.writeQueue.run(() => task(context.store.getState()))
}

/** Stores `changes`, or leaves the previous values and rejects. Call it inside a transaction. */
export async function persistChanges(context: AppContext, changes: RecordChanges): Promise<void> {
  try {
    await writeRecords(context.services.records, changes)
  } catch (error) {
    const { library, settings, entitlement, unreadableKeys } = context.store.getState()
    await revertRecords(context.services.records, changes, {
      records: { ...listRecords(library), settings, entitlement, pendingDeletions: [] },
      unreadableKeys,
    })
    throw error
  }
}

/** Stores `changes`, then applies them to the state. Call it inside a transaction. */
export async function commitChanges(context: AppContext, changes: StateChanges): Promise<void> {
  await persistChanges(context, changes)
  const writtenKeys = new Set(listKeyedRecords(changes).map(({ key }) => key))
  context.store.setState(state => ({
    library: mergeRecords(state.library, changes),
    settings: changes.settings ?? state.settings,
    entitlement: changes.entitlement ?? state.entitlement,
    unreadableKeys: state.unreadableKeys.filter(key => !writtenKeys.has(key)),
  }))
}
