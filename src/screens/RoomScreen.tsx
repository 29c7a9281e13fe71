import { useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { DateRangeBar } from '@/components/rooms/DateRangeBar'
import { EmptyLogList } from '@/components/rooms/EmptyLogList'
import { LogList } from '@/components/rooms/LogList'
import { RoomMap } from '@/components/rooms/RoomMap'
import { useLogFilter } from '@/components/rooms/use-log-filter'
import { useLogSheets } from '@/components/rooms/use-log-sheets'
import { Chip } from '@/components/ui/Chip'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { getRoom } from '@/domain/library'
import { createShapeIndex, getMostVisitedShape } from '@/domain/room-shape-index'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useCat, useRetainedRecord } from '@/hooks/use-records'
import { useToday } from '@/hooks/use-today'
import { getShapeName } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>): JSX.Element {
  const { catId, roomId } = route.params
  const labels = strings.rooms.view
  const cat = useCat(catId)
  const room = useRetainedRecord(library => getRoom(library, roomId), `roomId=${roomId}`)
  const today = useToday()
  const { logs, filteredLogs, span, range, setRange, includeDay } = useLogFilter(roomId, today)
  const hasLogs = logs.length > 0
  const shapeIndex = useMemo(() => createShapeIndex(room.shapes), [room.shapes])
  const mostVisitedShape = useMemo(
    () => getMostVisitedShape(shapeIndex, filteredLogs),
    [shapeIndex, filteredLogs]
  )
  const favoriteText = mostVisitedShape
    ? labels.formatFavorite(getShapeName(mostVisitedShape))
    : labels.noFavorite
  const sheets = useLogSheets({ roomId, catName: cat.name, shapeIndex, onSaved: includeDay })
  const { size, onLayout } = useLayoutSize()

  const header = (
    <View style={styles.header}>
      <RoomMap
        room={room}
        logs={filteredLogs}
        side={Math.floor(size.width - 2 * spacing.lg)}
        activePoint={sheets.activePoint}
        onPointPress={sheets.addLog}
        onDotPress={sheets.openDot}
      />
      <View style={styles.summary}>
        <View style={styles.favorite}>
          <Chip icon="star-outline" label={favoriteText} />
        </View>
        <IconButton
          variant="tonal"
          icon="playlist-plus"
          label={labels.chooseShape}
          onPress={sheets.chooseShape}
        />
      </View>
    </View>
  )

  return (
    <Screen isBottomInsetHandled={hasLogs}>
      <ScreenHeader
        title={room.name}
        subtitle={labels.formatSubtitle(cat.name)}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={labels.edit}
            onPress={() => navigation.navigate('RoomEditor', { catId, roomId })}
          />
        }
      />
      <View onLayout={onLayout} style={styles.body}>
        <LogList
          logs={filteredLogs}
          shapeIndex={shapeIndex}
          today={today}
          header={header}
          emptyState={
            <EmptyLogList
              catName={cat.name}
              isFiltered={hasLogs}
              onResetRange={() => setRange(span)}
            />
          }
          onPress={sheets.editLog}
        />
      </View>
      {hasLogs && (
        <DateRangeBar
          logs={logs}
          filteredCount={filteredLogs.length}
          span={span}
          range={range}
          today={today}
          onChange={setRange}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  favorite: { flex: 1 },
})
