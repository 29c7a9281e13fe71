import { useState, type JSX } from 'react'

import { MeasuredView } from '@/components/ui/MeasuredView'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { usePhoto } from '@/components/viewer/use-photo'
import { ZoomablePhoto } from '@/components/viewer/ZoomablePhoto'
import { getPrintFraming } from '@/domain/crop'
import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'

export function PhotoZoomScreen({ route }: RootScreenProps<'PhotoZoom'>): JSX.Element {
  const { catId, photoId, zoom } = route.params
  const { dayOneDate } = useCatTimeline(catId)
  const photo = usePhoto(catId, photoId)
  // Fixed at mount, because automatic alignment can change the stored photo meanwhile.
  const [{ rotationDegrees, crop: printCrop }] = useState(() => getPrintFraming(photo))
  const [crop, setCrop] = useState({ center: printCrop.center, zoom })

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={formatPhotoDay(dayOneDate, photo.takenAt)}
        subtitle={formatLongDate(photo.takenAt)}
      />
      <MeasuredView>
        {size => (
          <ZoomablePhoto
            key={`${size.width} ${size.height}`}
            photo={photo}
            framing={{ rotationDegrees, crop }}
            stageSize={size}
            viewSize={size}
            fit="contain"
            label={strings.viewer.zoom.label}
            onCropChange={setCrop}
          />
        )}
      </MeasuredView>
    </Screen>
  )
}
