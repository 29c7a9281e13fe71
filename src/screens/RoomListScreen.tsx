import { FlashList } from '@shopify/flash-list'
import { useCallback, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { RoomCard } from '@/components/rooms/RoomCard'
import { RoomIllustration } from '@/components/rooms/RoomIllustration'
import { useNewRoom } from '@/components/rooms/use-new-room'
import { useDraftSummaries } from '@/components/rooms/use-stored-drafts'
import { Banner } from '@/components/ui/Banner'
import { EmptyState } from '@/components/ui/EmptyState'
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton'
import { getCatRooms } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { useCat } from '@/hooks/use-records'
import { formatHintName } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { CatTabScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'

export function RoomListScreen({ navigation, route }: CatTabScreenProps<'Map'>): JSX.Element {
  const { catId } = route.params
  const cat = useCat(catId)
  const rooms = useAppState(state => getCatRooms(state.library, catId))
  const drafts = useDraftSummaries(catId, rooms)
  const startRoom = useNewRoom(catId)
  const openRoom = useCallback(
    (roomId: string) => navigation.navigate('Room', { catId, roomId }),
    [catId, navigation]
  )

  const draftBanners = drafts.map(({ roomId, name }) => (
    <View key={roomId ?? catId} style={styles.card}>
      <Banner
        icon="pencil-outline"
        title={strings.rooms.draft.title}
        message={name}
        action={{
          label: strings.rooms.draft.resume,
          onPress: () => navigation.navigate('RoomEditor', { catId, roomId }),
        }}
      />
    </View>
  ))

  if (rooms.length === 0) {
    const { title, formatMessage, action } = strings.rooms.empty
    return (
      <EmptyState
        header={drafts.length > 0 && <View style={styles.banners}>{draftBanners}</View>}
        illustration={<RoomIllustration />}
        title={title}
        message={formatMessage(formatHintName(cat.name))}
        action={{ label: action, icon: 'plus', onPress: startRoom }}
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
        ListHeaderComponent={<View>{draftBanners}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <FloatingButton icon="plus" label={strings.rooms.add} onPress={startRoom} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { alignSelf: 'stretch' },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
