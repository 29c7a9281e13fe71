import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type JSX, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { createLogRows, type LogRow } from '@/domain/roam-rows'
import type { RoamLog } from '@/domain/schemas'
import { formatTime } from '@/i18n/formats'
import { formatRelativeDay } from '@/i18n/room-captions'
import { getLogTitle, type NamesById } from '@/i18n/room-names'
import { spacing } from '@/theme/tokens'

import { SpotRow } from './SpotRow'
import type { TitledSpot } from './use-ranked-spots'
import { AppText } from '../ui/AppText'
import { ListGroupCell } from '../ui/ListGroupCell'
import { ListRow } from '../ui/ListRow'

interface RoomRowsProps {
  /** Oldest first. */
  logs: readonly RoamLog[]
  /** With spots the list shows their ranking instead of `logs`. */
  spots: readonly TitledSpot[] | null
  shapeNames: NamesById
  today: string
  header: ReactElement
  emptyState: ReactElement
  onLogPress: (log: RoamLog) => void
  onSpotPress: (spot: TitledSpot) => void
  onSpotAdd: (spot: TitledSpot) => void
}

type Row =
  LogRow | { type: 'spot'; key: string; spot: TitledSpot; isFirst: boolean; isLast: boolean }

/** Rows are added as the list scrolls, so a slider step lays out a page and not every log. */
const PAGE_SIZE = 60

function createSpotRows(spots: readonly TitledSpot[], maxRowCount: number): Row[] {
  return spots.slice(0, maxRowCount).map((spot, index) => ({
    type: 'spot',
    key: spot.key,
    spot,
    isFirst: index === 0,
    isLast: index === spots.length - 1,
  }))
}

/** One list serves both views, so that its header, with the map, stays mounted between them. */
export function RoomRows(props: RoomRowsProps): JSX.Element {
  const { logs, spots, shapeNames, today, header, emptyState } = props
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE)
  const rows = useMemo(
    () => (spots ? createSpotRows(spots, maxRowCount) : createLogRows(logs, maxRowCount)),
    [logs, spots, maxRowCount]
  )

  function renderRow({ item: row }: { item: Row }): JSX.Element {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="detailStrong" style={styles.heading}>
          {formatRelativeDay(row.date, today)}
        </AppText>
      )
    }
    return (
      <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === 'spot' ? (
          <SpotRow spot={row.spot} onPress={props.onSpotPress} onAdd={props.onSpotAdd} />
        ) : (
          <ListRow
            icon="paw"
            title={getLogTitle(shapeNames, row.log)}
            detail={row.log.note ?? undefined}
            value={formatTime(row.log.loggedAt)}
            hasChevron={false}
            onPress={() => props.onLogPress(row.log)}
          />
        )}
      </ListGroupCell>
    )
  }

  return (
    <FlashList<Row>
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={spots ? styles.spotHeader : undefined}
      ListEmptyComponent={emptyState}
      onEndReached={() => {
        if (maxRowCount < (spots ?? logs).length) setMaxRowCount(maxRowCount + PAGE_SIZE)
      }}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  spotHeader: { paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
})
