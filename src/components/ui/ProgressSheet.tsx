import { useEffect, type JSX } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useStore, type StoreApi } from 'zustand'

import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { spacing } from '@/theme/tokens'
import type { Progress } from '@/utils/async'

import { AppText } from './AppText'
import { Button } from './Button'
import type { IconName } from './Icon'
import { ProgressBar } from './ProgressBar'
import { useDismissHandler } from './Sheet'
import { SheetContent } from './SheetContent'

/** An estimate from a shorter run is mostly noise. */
const MIN_ESTIMATE_MS = 2000

export interface TaskDescription {
  title: string
  icon: IconName
  unit: keyof typeof strings.progress.units
  /** For a task that can neither stop nor report progress. It replaces the bar and Cancel. */
  uncancellableMessage?: string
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
  const { title, icon, unit, uncancellableMessage, store, onCancel, close } = props
  const theme = useTheme()
  const state = useStore(store)
  const fraction = state.completedCount / Math.max(state.totalCount, 1)

  useDismissHandler(source => {
    if (source === 'back' && uncancellableMessage === undefined) onCancel()
  })
  useEffect(() => {
    if (state.status === 'settled') close()
  }, [close, state.status])

  if (uncancellableMessage !== undefined) {
    return (
      <SheetContent title={title} icon={icon} message={uncancellableMessage}>
        <ActivityIndicator
          size="large"
          color={theme.primary}
          aria-label={title}
          style={styles.spinner}
        />
      </SheetContent>
    )
  }
  return (
    <SheetContent
      title={title}
      icon={icon}
      actions={
        <Button
          variant="secondary"
          label={strings.common.cancel}
          isBusy={state.status === 'cancelling'}
          onPress={onCancel}
        />
      }
    >
      <ProgressBar label={title} fraction={fraction} style={styles.bar} />
      <AppText variant="detail" color="onSurfaceVariant">
        {formatTaskState(state, unit)}
      </AppText>
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs },
  spinner: { marginBottom: spacing.sm },
})
