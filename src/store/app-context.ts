import type { StoreApi } from 'zustand/vanilla'

import type { Library } from '@/domain/library'
import type { Deletion, Entitlement, Settings } from '@/domain/schemas'
import { createTimestamp } from '@/domain/timestamps'
import type { RenditionCache } from '@/rendering/rendition-cache'
import type { Services } from '@/services'
import type { FontSet } from '@/services/fonts'
import type { SerialQueue } from '@/utils/async'

export interface AppState {
  library: Library
  settings: Settings
  entitlement: Entitlement | null
  /** Storage keys whose values are invalid. They are kept, and reported to the user. */
  unreadableKeys: readonly string[]
  /** True while a snapshot of lost records waits for the user to recover or discard it. */
  hasRecoverySnapshot: boolean
  /** Photos that no cat shows, as of the last scan: their record or their cat's is missing. */
  orphanPhotoIds: readonly string[]
}

/** The first parameter of every action. */
export interface AppContext {
  services: Services
  fonts: FontSet
  store: StoreApi<AppState>
  renditions: RenditionCache
  /** Used only through `runTransaction`. */
  writeQueue: SerialQueue
  /** Deletions that are committed, but whose records or files are not all removed yet. */
  unfinishedDeletions: UnfinishedDeletion[]
}

export interface UnfinishedDeletion {
  deletion: Deletion
  /** The library before the deletion, which holds the records to remove. */
  previousLibrary: Library
}

export function getCurrentTimestamp({ services }: AppContext): string {
  return createTimestamp(services.clock.getCurrentTime())
}

/** Returns an `updatedAt` after `previousUpdatedAt`, even when the clock has been set back. */
export function getNextUpdatedAt({ services }: AppContext, previousUpdatedAt: string): string {
  const nowMs = services.clock.getCurrentTime().getTime()
  return createTimestamp(new Date(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1)))
}

export function isUnlocked(state: AppState): boolean {
  return state.entitlement?.unlocked === true
}
