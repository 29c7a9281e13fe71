import { useMemo, useState, type JSX } from 'react'

import { MascotPrints } from '@/components/cats/MascotPrints'
import { Player } from '@/components/playback/Player'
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
        subtitle={
          isFiltered
            ? strings.playback.formatFavoriteCount(photos.length)
            : strings.common.formatPhotoCount(photos.length)
        }
        trailing={
          <>
            {isFilterable && (
              <IconButton
                icon={isFiltered ? 'heart' : 'heart-outline'}
                label={isFiltered ? strings.playback.showAll : strings.playback.showFavorites}
                onPress={() => setIsFavoritesChosen(!isFiltered)}
              />
            )}
            <IconButton icon="export-variant" label={strings.playback.share} onPress={openVideo} />
          </>
        }
      />
      <Player key={photos.length} photos={photos} dayOneDate={dayOneDate} />
    </Screen>
  )
}
