import type { JSX } from 'react'

import { getDayNumber } from '@/domain/day-count'
import type { Photo } from '@/domain/schemas'
import { getTextLength } from '@/domain/text'
import { useCatTimeline } from '@/hooks/use-records'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { AppText } from '../ui/AppText'

/** A longer name would add lines to the hint, and the header shows it already. */
const MAX_NAME_LENGTH = 16

interface OverlayHintProps {
  catId: string
  overlayPhoto: Photo | undefined
}

export function OverlayHint({ catId, overlayPhoto }: OverlayHintProps): JSX.Element {
  const { cat, dayOneDate } = useCatTimeline(catId)
  const { unnamedCat, formatOverlayHint, formatFirstPhotoHint } = strings.camera
  const name = getTextLength(cat.name) > MAX_NAME_LENGTH ? unnamedCat : cat.name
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
