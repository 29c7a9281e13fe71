import { useMemo, useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { MascotPrints } from '@/components/cats/MascotPrints'
import { Player } from '@/components/playback/Player'
import { Chip } from '@/components/ui/Chip'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { filterByIds } from '@/domain/record-lists'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PlaybackScreen({ navigation, route }: RootScreenProps<'Playback'>): JSX.Element {
  const { catId, photoIds } = route.params
  const { cat, photos: catPhotos, dayOneDate } = useCatTimeline(catId)
  const [isFavoritesChosen, setIsFavoritesChosen] = useState(false)
  const routePhotos = useMemo(
    () => (photoIds ? filterByIds(catPhotos, photoIds) : catPhotos),
    [catPhotos, photoIds]
  )
  const favorites = useMemo(() => routePhotos.filter(photo => photo.isFavorite), [routePhotos])
  const isFilterable = favorites.length > 0 && favorites.length < routePhotos.length
  const isFiltered = isFilterable && isFavoritesChosen
  const photos = isFiltered ? favorites : routePhotos
  const title = strings.playback.formatTitle(cat.name)

  function openVideo(): void {
    const videoPhotoIds = isFiltered ? favorites.map(photo => photo.id) : photoIds
    navigation.navigate('Video', { catId, photoIds: videoPhotoIds })
  }

  if (photos.length === 0) {
    const { action, ...emptyStrings } = strings.playback.empty
    return (
      <Screen>
        <ScreenHeader leading="close" title={title} />
        <EmptyState
          illustration={<MascotPrints />}
          {...emptyStrings}
          action={{ label: action, onPress: () => navigation.popTo('CatDetail', { catId }) }}
        />
      </Screen>
    )
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={title}
        subtitle={strings.common.formatPhotoCount(photos.length)}
        trailing={
          <IconButton icon="export-variant" label={strings.playback.share} onPress={openVideo} />
        }
      />
      {isFilterable && (
        <View style={styles.filter}>
          <Chip
            icon="heart-outline"
            label={strings.playback.favorites}
            isChecked={isFiltered}
            onPress={() => setIsFavoritesChosen(!isFiltered)}
          />
        </View>
      )}
      <Player key={photos.length} photos={photos} dayOneDate={dayOneDate} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'center' },
})
