import type { JSX } from 'react'

import { PhotoGrid } from '@/components/photos/PhotoGrid'
import { SelectionActions } from '@/components/selection/SelectionActions'
import { usePhotoSelection } from '@/components/selection/use-photo-selection'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PhotoSelectionScreen({ route }: RootScreenProps<'PhotoSelection'>): JSX.Element {
  const { catId, initialPhotoId } = route.params
  const { cat, photos, dayOneDate } = useCatTimeline(catId)
  const selection = usePhotoSelection(photos, initialPhotoId ? [initialPhotoId] : [])
  const { formatTitle, all, none } = strings.selection

  return (
    <Screen isBottomInsetHandled>
      <ScreenHeader
        leading="close"
        title={formatTitle(selection.selectedPhotos.length)}
        trailing={
          <HeaderTextButton
            label={selection.isAllSelected ? none : all}
            onPress={selection.toggleAll}
          />
        }
      />
      <PhotoGrid
        photos={photos}
        dayOneDate={dayOneDate}
        selectedIds={selection.selectedIds}
        initialPhotoId={initialPhotoId}
        onPress={selection.togglePhoto}
      />
      <SelectionActions
        cat={cat}
        subject={{ catName: cat.name, dayOneDate }}
        photos={selection.selectedPhotos}
      />
    </Screen>
  )
}
