import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type JSX, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { createLogRows, type LogRow } from '@/domain/roam-days'
import { findShapeAt, type ShapeIndex } from '@/domain/room-shape-index'
import type { RoamLog } from '@/domain/schemas'
import { formatTime } from '@/i18n/formats'
import { formatRelativeDay, getShapeTitle } from '@/i18n/room-captions'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { ListRow } from '../ui/ListRow'

interface LogListProps {
  /** Sorted by `sortLogsByDay`. */
  logs: readonly RoamLog[]
  shapeIndex: ShapeIndex
  today: string
  header: ReactElement
  emptyState: ReactElement
  onPress: (log: RoamLog) => void
}

interface LogCellProps extends Pick<LogListProps, 'shapeIndex' | 'onPress'> {
  row: Extract<LogRow, { type: 'log' }>
}

/** Rows are added as the list scrolls, so a slider step lays out a page and not every log. */
const PAGE_SIZE = 60

function LogCell({ row, shapeIndex, onPress }: LogCellProps): JSX.Element {
  const { log, isFirst, isLast } = row
  const { surface, outline } = useTheme()
  const colors = { backgroundColor: surface, borderColor: outline }
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, colors]}>
      <ListRow
        icon="paw"
        title={getShapeTitle(findShapeAt(shapeIndex, log))}
        detail={log.note ?? undefined}
        value={formatTime(log.loggedAt)}
        hasChevron={false}
        onPress={() => onPress(log)}
      />
    </View>
  )
}

export function LogList(props: LogListProps): JSX.Element {
  const { logs, shapeIndex, today, header, emptyState, onPress } = props
  const [maxLogCount, setMaxLogCount] = useState(PAGE_SIZE)
  const rows = useMemo(() => createLogRows(logs, maxLogCount), [logs, maxLogCount])

  function renderRow({ item }: { item: LogRow }): JSX.Element {
    if (item.type === 'heading') {
      return (
        <AppText role="heading" variant="detailStrong" style={styles.heading}>
          {formatRelativeDay(item.date, today)}
        </AppText>
      )
    }
    return <LogCell row={item} shapeIndex={shapeIndex} onPress={onPress} />
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={() => {
        if (maxLogCount < logs.length) setMaxLogCount(maxLogCount + PAGE_SIZE)
      }}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
  cell: { marginHorizontal: spacing.lg, borderWidth: 1, borderTopWidth: 0 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
})
