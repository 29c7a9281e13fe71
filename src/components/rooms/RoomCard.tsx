import { memo, useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getRoomLogs } from '@/domain/library'
import { indexRoomShapes, resolveLogPosition } from '@/domain/log-anchors'
import type { Room } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { formatLogTime } from '@/i18n/room-captions'
import { createShapeNames, getLogName } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import { RoomImage } from './RoomImage'
import { Card } from '../ui/Card'

const PICTURE_SIDE = 250

interface RoomCardProps {
  room: Room
  onPress: (roomId: string) => void
}

export const RoomCard = memo(function RoomCard({ room, onPress }: RoomCardProps): JSX.Element {
  const lastLog = useAppState(state => getRoomLogs(state.library, room.id).at(-1))
  const shapeNames = useMemo(() => createShapeNames(room), [room])
  const pawPoint = lastLog && resolveLogPosition(indexRoomShapes(room), lastLog)
  const today = useToday()
  const detail = lastLog
    ? joinDetails(
        strings.rooms.formatLastLog(getLogName(shapeNames, lastLog)),
        formatLogTime(lastLog.loggedAt, today)
      )
    : strings.rooms.noLogs
  return (
    <Card
      picture={
        <View style={styles.picture}>
          <RoomImage room={room} side={PICTURE_SIDE} pawPoint={pawPoint} />
        </View>
      }
      title={room.name}
      detail={detail}
      onPress={() => onPress(room.id)}
    />
  )
})

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: paperColors.edge,
    backgroundColor: paperColors.paper,
  },
})
