import { memo, type JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { formatPhotoDay, formatPrintLabel, joinDetails } from '@/i18n/captions'
import { paperColors } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { FavoriteBadge } from './FavoriteBadge'
import { getPhotoPressProps, type PhotoPressHandlers } from './photo-press-props'
import { SmallPrint } from './SmallPrint'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

export const GRID_COLUMN_COUNT = 3
/** A grid's horizontal padding, which with the tiles' own padding makes the screen margin. */
export const GRID_PADDING = spacing.sm

interface PhotoTileProps extends PhotoPressHandlers {
  photo: Photo
  dayOneDate: string
  /** Makes the tile a checkbox. */
  isChecked?: boolean
  /** A line under the print. */
  detail?: string
}

/** One cell of a grid that spans the window. */
export const PhotoTile = memo(function PhotoTile(props: PhotoTileProps): JSX.Element {
  const { photo, dayOneDate, isChecked, detail } = props
  const { primary } = useTheme()
  const cellWidth = (useWindowDimensions().width - 2 * GRID_PADDING) / GRID_COLUMN_COUNT
  return (
    <ScalingPressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={joinDetails(formatPrintLabel(dayOneDate, photo), detail ?? null)}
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
          style={isChecked === undefined ? styles.badge : styles.badgeBesideTick}
        />
      )}
      {detail !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered style={styles.detail}>
          {detail}
        </AppText>
      )}
      {isChecked !== undefined && (
        <View style={[styles.tick, isChecked && [styles.checked, { backgroundColor: primary }]]}>
          {isChecked && <Icon name="check-bold" size={15} color="onPrimary" />}
        </View>
      )}
    </ScalingPressable>
  )
})

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md - 2 },
  badge: { top: 4, right: 2 },
  badgeBesideTick: { top: 4, left: 2 },
  detail: { marginTop: spacing.xs + 2, marginHorizontal: -spacing.xs },
  tick: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: '#948C82',
    backgroundColor: paperColors.white,
  },
  checked: { borderColor: paperColors.white },
})
