import type { AsyncAction } from '@/hooks/use-async-action'

import { useBackup } from './use-backup'
import { useOrphanAssignment } from './use-orphan-assignment'
import { useRestore } from './use-restore'

export type LibraryTasks = Record<'backup' | 'restore' | 'orphanAssignment', AsyncAction<[]>>

/** Call it in the screen: unmounting cancels a task, and banners unmount as the library changes. */
export function useLibraryTasks(): LibraryTasks {
  return { backup: useBackup(), restore: useRestore(), orphanAssignment: useOrphanAssignment() }
}
