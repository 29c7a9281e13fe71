import type { JSX } from 'react'

import { getDayNumber } from '@/domain/day-count'
import type { Photo } from '@/domain/schemas'
import { useCatTimeline } from '@/hooks/use-records'
import { formatHintName } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { AppText } from '../ui/AppText'

interface OverlayHintProps {
  catId: string
  overlayPhoto: Photo | undefined
}

export function OverlayHint({ catId, overlayPhoto }: OverlayHintProps): JSX.Element {
  const { cat, dayOneDate } = useCatTimeline(catId)
  const { formatOverlayHint, formatFirstPhotoHint } = strings.camera
  const name = formatHintName(cat.name)
  return (
    <AppText
      variant="detail"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {overlayPhoto
        ? formatOverlayHint(name, getDayNumber(dayOneDate, overlayPhoto.takenAt))
        : formatFirstPhotoHint(name)}
    </AppText>
  )
}
