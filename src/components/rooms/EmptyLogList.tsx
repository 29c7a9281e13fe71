import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'

interface EmptyLogListProps {
  catName: string
  /** True when the room has logs outside the date range. */
  isFiltered: boolean
  onResetRange: () => void
}

export function EmptyLogList(props: EmptyLogListProps): JSX.Element {
  const { catName, isFiltered, onResetRange } = props
  const { view, noLogs } = strings.rooms
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" isCentered>
        {isFiltered ? view.emptyRange : noLogs}
      </AppText>
      {isFiltered ? (
        <Button variant="text" label={view.showAllDays} onPress={onResetRange} />
      ) : (
        <AppText variant="detail" color="onSurfaceVariant" isCentered>
          {view.formatNoLogsHint(catName)}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
})
