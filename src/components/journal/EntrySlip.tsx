import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import type { JSX } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import type { JournalEntry, WeightEntry } from '@/domain/schemas'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { formatPhotoDay, joinDetails } from '@/i18n/captions'
import { formatEntryTitle, formatWeightTrend } from '@/i18n/entry-captions'
import { formatDayAndMonth } from '@/i18n/formats'
import { getPrintTiltDegrees } from '@/rendering/print-layout'
import { paperColors } from '@/theme/colors'
import { ENTRY_COLORS, getEntryIcon } from '@/theme/entry-icons'
import { HANDWRITING_FONT_FAMILY, radii, shadows, sizes, spacing, typography } from '@/theme/tokens'

import { ScalingPressable } from '../ui/ScalingPressable'

/** A slip is wide and can be tall, so it tilts less than a print. */
const TILT_FRACTION = 0.6
const MAX_SLIP_FONT_SCALE = 1.5

interface EntrySlipProps {
  entry: JournalEntry
  /** Null while the cat has no Day 1. */
  dayOneDate: string | null
  /** The weight before `entry`, when that is a weight. */
  previousWeight: WeightEntry | undefined
  onPress: (entry: JournalEntry) => void
}

/** A journal entry on a slip of paper, between the timeline's prints. */
export function EntrySlip(props: EntrySlipProps): JSX.Element {
  const { entry, dayOneDate, previousWeight, onPress } = props
  const system = useWeightSystem()
  const { paper, stamp } = ENTRY_COLORS[entry.kind]
  const title = formatEntryTitle(entry, system)
  const details = joinDetails(
    dayOneDate === null ? null : formatPhotoDay(dayOneDate, entry.occurredAt),
    formatDayAndMonth(entry.occurredAt),
    entry.kind === 'weight' && previousWeight
      ? formatWeightTrend(previousWeight, entry, system)
      : null,
    entry.kind === 'note' ? null : entry.note
  )
  const rotate = `${getPrintTiltDegrees(entry.id) * TILT_FRACTION}deg`
  return (
    <ScalingPressable
      aria-label={`${title}, ${details}`}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <View style={[styles.slip, { backgroundColor: paper, transform: [{ rotate }] }]}>
        <View aria-hidden style={[styles.stamp, { borderColor: stamp }]}>
          <MaterialDesignIcons name={getEntryIcon(entry)} size={22} color={stamp} />
        </View>
        <View style={styles.text}>
          <Text
            maxFontSizeMultiplier={MAX_SLIP_FONT_SCALE}
            style={[styles.title, entry.kind === 'note' && styles.noteText]}
          >
            {title}
          </Text>
          <Text maxFontSizeMultiplier={MAX_SLIP_FONT_SCALE} style={styles.details}>
            {details}
          </Text>
        </View>
      </View>
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', width: '80%', marginVertical: spacing.sm },
  slip: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 2,
    borderRadius: 4,
    boxShadow: shadows.print,
  },
  stamp: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
  },
  text: { flex: 1, justifyContent: 'center' },
  title: {
    fontFamily: HANDWRITING_FONT_FAMILY,
    fontSize: 25,
    lineHeight: 30,
    color: paperColors.ink,
  },
  noteText: { fontSize: 21, lineHeight: 25, marginBottom: 2 },
  details: { ...typography.caption, color: paperColors.inkVariant },
})
