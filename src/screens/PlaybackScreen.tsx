import { useMemo, type JSX } from 'react'

import { MascotPrints } from '@/components/cats/MascotPrints'
import { Player } from '@/components/playback/Player'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { filterByIds } from '@/domain/record-lists'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PlaybackScreen({ navigation, route }: RootScreenProps<'Playback'>): JSX.Element {
  const { catId, photoIds } = route.params
  const { cat, photos: catPhotos, dayOneDate } = useCatTimeline(catId)
  const photos = useMemo(
    () => (photoIds ? filterByIds(catPhotos, photoIds) : catPhotos),
    [catPhotos, photoIds]
  )

  if (photos.length === 0) {
    const { title, message, action } = strings.playback.empty
    return (
      <Screen>
        <ScreenHeader leading="close" title={strings.playback.formatTitle(cat.name)} />
        <EmptyState
          illustration={<MascotPrints />}
          title={title}
          message={message}
          action={{ label: action, onPress: () => navigation.popTo('CatDetail', { catId }) }}
        />
      </Screen>
    )
  }

  return (
    <Screen>
      <Player key={photos.length} catName={cat.name} photos={photos} dayOneDate={dayOneDate} />
    </Screen>
  )
}
