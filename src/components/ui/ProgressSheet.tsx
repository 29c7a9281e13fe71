import { useEffect, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore, type StoreApi } from 'zustand'

import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'
import type { Progress } from '@/utils/async'

import { Button } from './Button'
import type { IconName } from './Icon'
import { useDismissHandler } from './Sheet'
import { SheetContent } from './SheetContent'

/** An estimate from a shorter run is mostly noise. */
const MIN_ESTIMATE_MS = 2000

export interface TaskDescription {
  title: string
  icon: IconName
  unit: keyof typeof strings.progress.units
}

export interface TaskState extends Progress {
  status: 'running' | 'cancelling' | 'settled'
  elapsedMs: number
}

interface ProgressSheetProps extends TaskDescription {
  store: StoreApi<TaskState>
  onCancel: () => void
  close: () => void
}

function formatTaskState(state: TaskState, unit: TaskDescription['unit']): string {
  const { status, completedCount, totalCount, elapsedMs } = state
  if (status === 'cancelling') return strings.progress.cancelling
  if (totalCount === 0) return strings.progress.starting
  const remainingCount = totalCount - completedCount
  const hasEstimate = elapsedMs >= MIN_ESTIMATE_MS && completedCount > 0 && remainingCount > 0
  const remainingSeconds = ((elapsedMs / completedCount) * remainingCount) / 1000
  return joinDetails(
    strings.progress.formatCounts(completedCount, totalCount, strings.progress.units[unit]),
    hasEstimate ? strings.progress.formatTimeLeft(remainingSeconds) : null
  )
}

export function ProgressSheet(props: ProgressSheetProps): JSX.Element {
  const { title, icon, unit, store, onCancel, close } = props
  const theme = useTheme()
  const state = useStore(store)
  const percent = Math.round((state.completedCount / Math.max(state.totalCount, 1)) * 100)

  useDismissHandler(source => {
    if (source === 'back') onCancel()
  })
  useEffect(() => {
    if (state.status === 'settled') close()
  }, [close, state.status])

  return (
    <SheetContent title={title} icon={icon} message={formatTaskState(state, unit)}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: theme.surfaceVariant }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.primary }]} />
      </View>
      <Button
        variant="secondary"
        label={strings.common.cancel}
        isBusy={state.status === 'cancelling'}
        onPress={onCancel}
      />
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, marginBottom: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
})
