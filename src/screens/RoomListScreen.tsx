import { FlashList } from '@shopify/flash-list'
import { useCallback, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { RoomCard } from '@/components/rooms/RoomCard'
import { RoomIllustration } from '@/components/rooms/RoomIllustration'
import { useRoomLimit } from '@/components/rooms/use-room-limit'
import { EmptyState } from '@/components/ui/EmptyState'
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton'
import { getCatRooms } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useCat } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { CatTabScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'

export function RoomListScreen({ navigation, route }: CatTabScreenProps<'Map'>): JSX.Element {
  const { catId } = route.params
  const cat = useCat(catId)
  const rooms = useAppState(state => getCatRooms(state.library, catId))
  const checkRoomLimit = useRoomLimit()
  const openEditor = useAsyncAction(async () => {
    if (await checkRoomLimit()) navigation.navigate('RoomEditor', { catId })
  })
  const openRoom = useCallback(
    (roomId: string) => navigation.navigate('Room', { catId, roomId }),
    [catId, navigation]
  )

  if (rooms.length === 0) {
    const { title, formatMessage, action } = strings.rooms.empty
    return (
      <EmptyState
        illustration={<RoomIllustration />}
        title={title}
        message={formatMessage(cat.name)}
        action={{ label: action, icon: 'plus', onPress: openEditor.run }}
      />
    )
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={rooms}
        keyExtractor={room => room.id}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <RoomCard room={item} onPress={openRoom} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <FloatingButton icon="plus" label={strings.rooms.add} onPress={openEditor.run} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
