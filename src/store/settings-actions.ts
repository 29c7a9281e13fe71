import type { Preferences, Settings } from '@/domain/schemas'
import { createErrorLogger } from '@/services/logger'

import type { AppContext } from './app-context'
import { commitChanges, runTransaction } from './transactions'

/** Stores `changes` before it applies them, and rejects when it cannot. */
export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return runTransaction(context, () => commitChanges(context, { settings: changes }))
}

/** Applies a choice of view at once, also on a full disk, where it lasts until the app closes. */
export function setViewPreferences(context: AppContext, changes: Partial<Preferences>): void {
  context.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }))
  updateSettings(context, {}).catch(createErrorLogger(context.services.logger, 'storePreferences'))
}
