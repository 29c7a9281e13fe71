import { useEffect, type JSX } from 'react'

import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { PhotoPager } from '@/components/viewer/PhotoPager'
import { useIsPhotoUnreadable } from '@/components/viewer/use-is-photo-unreadable'
import { usePhotoCursor } from '@/components/viewer/use-photo-cursor'
import { useViewerPhotos } from '@/components/viewer/use-viewer-photos'
import { ViewerActions } from '@/components/viewer/ViewerActions'
import { ViewerMenuButton } from '@/components/viewer/ViewerMenuButton'
import { useCatTimeline } from '@/hooks/use-records'
import { formatAge } from '@/i18n/ages'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PhotoViewerScreen(props: RootScreenProps<'PhotoViewer'>): JSX.Element {
  const { navigation, route } = props
  const { cat, photos: catPhotos, dayOneDate } = useCatTimeline(route.params.catId)
  const photos = useViewerPhotos(catPhotos, route.params.photoIds)
  const { moveToIndex, ...cursor } = usePhotoCursor(photos, route.params.photoId)
  const { photo } = cursor
  const isUnreadable = useIsPhotoUnreadable(photo) && photos.length > 0
  const subject = { catName: cat.name, dayOneDate }
  const openZoom = (zoom: number): void =>
    navigation.navigate('PhotoZoom', { catId: cat.id, photoId: photo.id, zoom })

  useEffect(() => {
    if (photos.length === 0 && navigation.isFocused()) navigation.goBack()
  }, [navigation, photos])

  return (
    <Screen>
      <ScreenHeader
        title={formatLongDate(photo.takenAt)}
        subtitle={formatAge({ cat, dayOneDate }, photo.takenAt)}
        trailing={
          <ViewerMenuButton cat={cat} photo={photo} subject={subject} isUnreadable={isUnreadable} />
        }
      />
      <PhotoPager
        photos={photos}
        cursor={cursor}
        dayOneDate={dayOneDate}
        notice={isUnreadable ? strings.viewer.missing.message : null}
        onIndexChange={moveToIndex}
        onZoom={isUnreadable ? null : openZoom}
      />
      <ViewerActions photo={photo} subject={subject} isUnreadable={isUnreadable} />
    </Screen>
  )
}
