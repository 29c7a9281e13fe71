import type { JSX } from 'react'

import { PhotoGrid } from '@/components/photos/PhotoGrid'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { SelectionActions } from '@/components/viewer/SelectionActions'
import { usePhotoSelection } from '@/components/viewer/use-photo-selection'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PhotoSelectionScreen({ route }: RootScreenProps<'PhotoSelection'>): JSX.Element {
  const { catId, initialPhotoId } = route.params
  const { cat, photos, dayOneDate } = useCatTimeline(catId)
  const selection = usePhotoSelection(photos, initialPhotoId)
  const { formatTitle, all, none } = strings.viewer.selection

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
        catId={catId}
        subject={{ catName: cat.name, dayOneDate }}
        photos={selection.selectedPhotos}
      />
    </Screen>
  )
}
