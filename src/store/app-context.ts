import isEqual from 'fast-deep-equal'
import type PQueue from 'p-queue'
import type { StoreApi } from 'zustand/vanilla'

import type { Deletion } from '@/domain/deletion'
import type { Library } from '@/domain/library'
import type { RecordCounts, RecordSet } from '@/domain/record-types'
import type { Entitlement, Settings } from '@/domain/schemas'
import { createTimestamp } from '@/domain/timestamps'
import type { RenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import type { FontSet } from '@/services/fonts'
import type { NotificationPermission } from '@/services/notifications'

export interface AppState {
  library: Library
  settings: Settings
  entitlement: Entitlement | null
  /** Storage keys whose values are invalid and in no snapshot. They are kept, and reported. */
  unreadableKeys: readonly string[]
  /** The records that start-up brought back from the snapshots, until the user has seen that. */
  repairedCounts: RecordCounts | null
  /** Photos that no cat shows, as of the last scan: their record or their cat's is missing. */
  orphanPhotoIds: readonly string[]
  /** Null until start-up has read it. */
  notificationPermission: NotificationPermission | null
}

/** The first parameter of every action. */
export interface AppContext {
  services: Services
  fonts: FontSet
  store: StoreApi<AppState>
  renditions: RenditionCache
  /** Used only through `runTransaction`. */
  writeQueue: PQueue
  /** Runs one eye detection at a time. */
  detectionQueue: PQueue
  /** Deletions that are committed, but whose records or files are not all removed yet. */
  unfinishedDeletions: UnfinishedDeletion[]
}

export interface UnfinishedDeletion {
  deletion: Deletion
  /** The records that `deletion` names, with their descendants. */
  records: RecordSet
}

export function getCurrentTimestamp({ services }: AppContext): string {
  return createTimestamp(services.clock.getCurrentTime())
}

/** Returns the fields that every new record starts with. */
export function createRecordFields(context: AppContext): { id: string; updatedAt: string } {
  return { id: context.services.device.createUuid(), updatedAt: getCurrentTimestamp(context) }
}

/**
 * Applies an edit by the owner. It raises `updatedAt`, even when the clock has been set back, unless
 * `edits` change nothing.
 */
export function applyEdits<T extends { updatedAt: string }>(
  { services }: AppContext,
  record: T,
  edits: NoInfer<Partial<T>>
): T {
  const editedRecord = { ...record, ...edits }
  if (isEqual(editedRecord, record)) return record
  const nowMs = services.clock.getCurrentTime().getTime()
  const updatedAt = createTimestamp(new Date(Math.max(nowMs, Date.parse(record.updatedAt) + 1)))
  return { ...editedRecord, updatedAt }
}

export function isUnlocked(state: AppState): boolean {
  return state.entitlement?.unlocked === true
}
