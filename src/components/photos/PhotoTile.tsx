import { memo, type JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { formatPhotoDay, formatPrintLabel, joinDetails } from '@/i18n/captions'
import { paperColors } from '@/theme/colors'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { CheckMark } from './CheckMark'
import { FavoriteBadge } from './FavoriteBadge'
import { getPhotoPressProps, type PhotoPressHandlers } from './photo-press-props'
import { SmallPrint } from './SmallPrint'
import { AppText } from '../ui/AppText'
import { ScalingPressable } from '../ui/ScalingPressable'

export const GRID_COLUMN_COUNT = 3
/** A grid's horizontal padding, which with the tiles' own padding makes the screen margin. */
export const GRID_PADDING = spacing.sm

interface PhotoTileProps extends PhotoPressHandlers {
  photo: Photo
  dayOneDate: string
  /** Makes the tile a checkbox. */
  isChecked?: boolean
  /** Short lines under the print. */
  details?: readonly string[]
}

/** One cell of a grid that spans the window. */
export const PhotoTile = memo(function PhotoTile(props: PhotoTileProps): JSX.Element {
  const { photo, dayOneDate, isChecked, details = [] } = props

  const cellWidth = (useWindowDimensions().width - 2 * GRID_PADDING) / GRID_COLUMN_COUNT
  return (
    <ScalingPressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={joinDetails(formatPrintLabel(dayOneDate, photo), ...details)}
      aria-checked={isChecked}
      {...getPhotoPressProps(photo, props)}
      style={styles.tile}
    >
      <SmallPrint
        photo={photo}
        title={formatPhotoDay(dayOneDate, photo.takenAt)}
        width={cellWidth - 2 * spacing.sm}
      />
      {photo.isFavorite && (
        <FavoriteBadge
          size={24}
          style={isChecked === undefined ? styles.badge : styles.badgeBesideCheckMark}
        />
      )}
      {details.map((detail, index) => (
        <AppText
          key={index}
          variant="caption"
          color="onSurfaceVariant"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={index === 0 && styles.firstDetail}
        >
          {detail}
        </AppText>
      ))}
      {isChecked !== undefined && <CheckMark isChecked={isChecked} style={styles.checkMark} />}
    </ScalingPressable>
  )
})

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md - 2 },
  badge: { top: 4, right: 2 },
  badgeBesideCheckMark: { top: 4, left: 2 },
  firstDetail: { marginTop: spacing.xs + 2 },
  checkMark: { position: 'absolute', top: 3, right: 2, backgroundColor: paperColors.white },
})
