import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { getPrintCaption } from '@/i18n/captions'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'

import { PhotoImage } from './PhotoImage'
import { PrintFrame } from './PrintFrame'

interface PhotoPrintProps {
  photo: Photo
  dayOneDate: string
  width: number
  hasTape?: boolean
  tiltDegrees?: number
  isStacked?: boolean
  fadeMs?: number
}

/** A photo as a full print. It has no accessibility label: use `formatPrintLabel` around it. */
export function PhotoPrint(props: PhotoPrintProps): JSX.Element {
  const { photo, dayOneDate, fadeMs, ...frameProps } = props
  return (
    <PrintFrame
      caption={getPrintCaption(dayOneDate, photo)}
      isFavorite={photo.isFavorite}
      {...frameProps}
    >
      <PhotoImage
        photo={photo}
        size={DISPLAY_SIZE}
        fadeMs={fadeMs}
        style={StyleSheet.absoluteFill}
      />
    </PrintFrame>
  )
}
