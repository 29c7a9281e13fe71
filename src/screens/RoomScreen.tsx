import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { DateRangeBar } from '@/components/rooms/DateRangeBar'
import { EmptyLogList } from '@/components/rooms/EmptyLogList'
import { PAW_DOT_SIZE } from '@/components/rooms/PawDot'
import { RoomMap } from '@/components/rooms/RoomMap'
import { RoomRows } from '@/components/rooms/RoomRows'
import { useLogFilter } from '@/components/rooms/use-log-filter'
import { useLogSheets } from '@/components/rooms/use-log-sheets'
import { usePressDelay } from '@/components/rooms/use-press-delay'
import { useRankedSpots } from '@/components/rooms/use-ranked-spots'
import { useSpotLogging } from '@/components/rooms/use-spot-logging'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { getRoom } from '@/domain/library'
import { UNBOUNDED_RANGE } from '@/domain/roam-days'
import { listLogsNear } from '@/domain/roam-dots'
import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useOverlays } from '@/hooks/use-overlays'
import { useCat, useRetainedRecord } from '@/hooks/use-records'
import { useToday } from '@/hooks/use-today'
import { formatHintName } from '@/i18n/captions'
import { createShapeNames } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { sizes, spacing } from '@/theme/tokens'

/** On a short phone the map leaves the rest of the list's height to its first row. */
const MAX_MAP_HEIGHT_RATIO = 0.6
const VIEW_OPTIONS = (['logs', 'spots'] as const).map(value => ({
  value,
  label: strings.rooms.view.modes[value],
}))

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>): JSX.Element {
  const { catId, roomId, savedAt } = route.params
  const viewStrings = strings.rooms.view
  const catName = formatHintName(useCat(catId).name)
  const room = useRetainedRecord(library => getRoom(library, roomId), `roomId=${roomId}`)
  const today = useToday()
  const { raiseToasts } = useOverlays()
  const [view, setView] = useState<'logs' | 'spots'>('logs')
  const filter = useLogFilter(room, today)
  const { filteredLogs } = filter
  const hasLogs = filter.logs.length > 0
  const spots = useRankedSpots(room, filter, view === 'spots')
  const shapeNames = useMemo(() => createShapeNames(room), [room])
  const { size, onLayout } = useLayoutSize()
  const side = Math.floor(Math.min(size.width - 2 * spacing.lg, size.height * MAX_MAP_HEIGHT_RATIO))
  const scale = side / ROOM_CANVAS_SIZE
  const logAtSpot = useSpotLogging(filter)
  const sheets = useLogSheets({
    room,
    catName,
    shapeNames,
    listEarlierLogs: point =>
      listLogsNear(filteredLogs, point, PAW_DOT_SIZE / scale, sizes.touchTarget / 2 / scale),
    onSaved: filter.includeDay,
  })
  // The edit button is where the editor's Save button was.
  const openEditor = usePressDelay(savedAt, () =>
    navigation.navigate('RoomEditor', { catId, roomId })
  )

  // At the bottom, the Undo toast of one spot would cover the add button of another.
  useFocusEffect(
    useCallback(() => (view === 'spots' ? raiseToasts() : undefined), [raiseToasts, view])
  )

  const header = (
    <View style={styles.header}>
      <RoomMap
        room={room}
        logs={filteredLogs}
        spots={spots}
        side={side}
        activePoint={sheets.activePoint}
        onPress={sheets.addLog}
      />
      <View style={styles.controls}>
        <View style={styles.fill}>
          <SegmentedControl
            label={viewStrings.mode}
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        </View>
        <IconButton
          variant="tonal"
          icon="playlist-plus"
          label={viewStrings.chooseShape}
          onPress={sheets.chooseShape}
        />
      </View>
    </View>
  )

  return (
    <Screen isBottomInsetHandled={hasLogs}>
      <ScreenHeader
        title={room.name}
        subtitle={viewStrings.formatSubtitle(catName)}
        trailing={
          <IconButton icon="pencil-outline" label={viewStrings.edit} onPress={openEditor} />
        }
      />
      <View onLayout={onLayout} style={styles.fill}>
        <RoomRows
          logs={filteredLogs}
          spots={spots}
          shapeNames={shapeNames}
          today={today}
          header={header}
          emptyState={
            <EmptyLogList
              catName={catName}
              isFiltered={hasLogs}
              onResetRange={() => filter.setRange(UNBOUNDED_RANGE)}
            />
          }
          onLogPress={sheets.editLog}
          onSpotPress={spot => sheets.repeatLog(spot.lastLog)}
          onSpotAdd={logAtSpot}
        />
      </View>
      {hasLogs && <DateRangeBar filter={filter} today={today} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
