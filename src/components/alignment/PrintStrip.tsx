import { FlashList } from '@shopify/flash-list'
import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { formatPhotoDay, formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { getPrintLayout } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'
import { radii, spacing, typography } from '@/theme/tokens'

import { SmallPrint } from '../photos/SmallPrint'
import { AppText } from '../ui/AppText'
import { ScalingPressable } from '../ui/ScalingPressable'

const PRINT_WIDTH = 76
const BADGE_SIZE = 26
/** The print, and the room that its badge needs. */
const ITEM_WIDTH = PRINT_WIDTH + spacing.md
const STRIP_HEIGHT = getPrintLayout(PRINT_WIDTH).frame.height + spacing.sm
/** The hint goes beside the prints when they leave it this width, and otherwise above them. */
const MIN_HINT_WIDTH = 165

interface PrintStripProps {
  heading: string
  hint?: string
  photos: readonly Photo[]
  dayOneDate: string
  onPress: (photo: Photo) => void
}

/** A heading over a horizontal list of small prints. One that is `unsure` has a badge. */
export function PrintStrip(props: PrintStripProps): JSX.Element {
  const { heading, hint, photos, dayOneDate, onPress } = props
  const { width, fontScale } = useWindowDimensions()
  const printsWidth = spacing.lg + photos.length * ITEM_WIDTH
  const isHintBeside = hint !== undefined && width - printsWidth >= MIN_HINT_WIDTH * fontScale

  function renderPrint({ item: photo }: { item: Photo }): JSX.Element {
    const label = formatPhotoLabel(dayOneDate, photo.takenAt)
    const isUnsure = photo.alignmentStatus === 'unsure'
    const { formatUnsureLabel, formatAdjustLabel } = strings.alignment.automatic
    return (
      <ScalingPressable
        aria-label={isUnsure ? formatUnsureLabel(label) : formatAdjustLabel(label)}
        onPress={() => onPress(photo)}
        style={styles.item}
      >
        <SmallPrint
          photo={photo}
          title={formatPhotoDay(dayOneDate, photo.takenAt)}
          width={PRINT_WIDTH}
        />
        {isUnsure && (
          <View style={styles.badge}>
            <AppText allowFontScaling={false} style={styles.badgeText}>
              ?
            </AppText>
          </View>
        )}
      </ScalingPressable>
    )
  }

  const hintText = hint !== undefined && (
    <AppText variant="detail" color="onSurfaceVariant" style={isHintBeside && styles.sideHint}>
      {hint}
    </AppText>
  )
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="detailStrong">
          {heading}
        </AppText>
        {!isHintBeside && hintText}
      </View>
      <View style={styles.row}>
        <View style={{ width: isHintBeside ? printsWidth : '100%', height: STRIP_HEIGHT }}>
          <FlashList
            horizontal
            data={photos}
            keyExtractor={photo => photo.id}
            renderItem={renderPrint}
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        </View>
        {isHintBeside && hintText}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  list: { paddingLeft: spacing.lg },
  item: { width: ITEM_WIDTH, paddingTop: spacing.sm },
  sideHint: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  badge: {
    position: 'absolute',
    top: 2,
    right: spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: paperColors.tape,
  },
  badgeText: { ...typography.bodyStrong, color: paperColors.ink },
})
