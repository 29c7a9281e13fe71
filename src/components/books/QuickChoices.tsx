import type { JSX } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { pickPhotosByInterval } from '@/domain/book'
import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { Chip } from '../ui/Chip'

interface QuickChoicesProps {
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  onChoose: (photos: readonly Photo[]) => void
}

/** Chips that each replace the whole selection. */
export function QuickChoices({ photos, dayOneDate, onChoose }: QuickChoicesProps): JSX.Element {
  const text = strings.books.photoChoice
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip label={text.all} onPress={() => onChoose(photos)} />
      {(['week', 'month'] as const).map(interval => (
        <Chip
          key={interval}
          label={text[interval]}
          onPress={() => onChoose(pickPhotosByInterval(photos, interval, dayOneDate))}
        />
      ))}
      <Chip label={text.none} onPress={() => onChoose([])} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
