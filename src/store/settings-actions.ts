import type { Settings } from '@/domain/schemas'

import type { AppContext } from './app-context'
import { commitChanges, runTransaction } from './transactions'

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return runTransaction(context, ({ settings }) =>
    commitChanges(context, { settings: { ...settings, ...changes } })
  )
}
