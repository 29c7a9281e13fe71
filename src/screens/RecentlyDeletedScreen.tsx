import { useMemo, type JSX } from 'react'

import { MascotPrints } from '@/components/cats/MascotPrints'
import { DeletedPhotoActions } from '@/components/deleted/DeletedPhotoActions'
import { DeletedPhotoGrid } from '@/components/deleted/DeletedPhotoGrid'
import { usePhotoSelection } from '@/components/selection/use-photo-selection'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { sortByLatestDeletion } from '@/domain/deleted-photos'
import { getDeletedPhotos } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function RecentlyDeletedScreen(props: RootScreenProps<'RecentlyDeleted'>): JSX.Element {
  const deletedPhotos = useAppState(state => getDeletedPhotos(state.library))
  const photos = useMemo(() => sortByLatestDeletion(deletedPhotos), [deletedPhotos])
  const selection = usePhotoSelection(photos)
  const { title, empty } = strings.photoChanges.recentlyDeleted
  const { all, none } = strings.selection

  if (photos.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <EmptyState
          illustration={<MascotPrints />}
          title={empty.title}
          message={empty.message}
          action={{ label: empty.action, onPress: () => props.navigation.popTo('Settings') }}
        />
      </Screen>
    )
  }
  return (
    <Screen>
      <ScreenHeader
        title={title}
        trailing={
          <HeaderTextButton
            label={selection.isAllSelected ? none : all}
            onPress={selection.toggleAll}
          />
        }
      />
      <DeletedPhotoGrid
        photos={photos}
        selectedIds={selection.selectedIds}
        onPress={selection.togglePhoto}
      />
      <DeletedPhotoActions photos={selection.selectedPhotos} />
    </Screen>
  )
}
