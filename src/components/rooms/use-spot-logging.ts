import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { deleteRoamLog, repeatRoamLog } from '@/store/log-actions'
import { waitMilliseconds } from '@/utils/async'

import type { LogFilter } from './use-log-filter'
import { DOUBLE_TAP_DELAY_MS } from './use-press-delay'
import type { TitledSpot } from './use-ranked-spots'
import { useUndoToast } from '../ui/use-undo-toast'

/** Returns the handler that logs the current time at a spot, and offers to undo that. */
export function useSpotLogging(filter: LogFilter): (spot: TitledSpot) => void {
  const context = useAppContext()
  const showUndoToast = useUndoToast()
  const { run } = useAsyncAction(async ({ lastLog, title }: TitledSpot) => {
    const log = await repeatRoamLog(context, lastLog)
    const restoreRange = filter.includeDay(log.loggedAt)
    context.services.haptics.play('success')
    // The second half of a double tap must hit neither this action nor the toast's Undo.
    await waitMilliseconds(DOUBLE_TAP_DELAY_MS)
    showUndoToast(strings.rooms.spots.formatLogged(title), async () => {
      await deleteRoamLog(context, log.id)
      restoreRange()
    })
  })
  return run
}
