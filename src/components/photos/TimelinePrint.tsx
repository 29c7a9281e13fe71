import { memo, type JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { formatPrintLabel } from '@/i18n/captions'
import { getPrintTiltDegrees } from '@/rendering/print-layout'
import { motion, spacing } from '@/theme/tokens'

import { getPhotoPressProps, type PhotoPressHandlers } from './photo-press-props'
import { PhotoPrint } from './PhotoPrint'
import { ScalingPressable } from '../ui/ScalingPressable'

const WIDTH_FRACTION = 0.74
/** A photo saved this recently fades in like developing film. */
const NEW_PHOTO_AGE_MS = 5000

interface TimelinePrintProps extends PhotoPressHandlers {
  photo: Photo
  dayOneDate: string
}

export const TimelinePrint = memo(function TimelinePrint(props: TimelinePrintProps): JSX.Element {
  const { photo, dayOneDate } = props
  const { clock } = useServices()
  const { width } = useWindowDimensions()
  const ageMs = clock.getCurrentTime().getTime() - Date.parse(photo.createdAt)
  return (
    <ScalingPressable
      aria-label={formatPrintLabel(dayOneDate, photo)}
      {...getPhotoPressProps(photo, props)}
      style={styles.print}
    >
      <PhotoPrint
        photo={photo}
        dayOneDate={dayOneDate}
        width={Math.round(width * WIDTH_FRACTION)}
        hasTape
        tiltDegrees={getPrintTiltDegrees(photo.id)}
        fadeMs={Math.abs(ageMs) < NEW_PHOTO_AGE_MS ? motion.newPrintFadeMs : 0}
      />
    </ScalingPressable>
  )
})

const styles = StyleSheet.create({
  print: { alignSelf: 'center', marginTop: spacing.lg, marginBottom: spacing.md },
})
