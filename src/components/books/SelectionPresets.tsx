import { useMemo, type JSX } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { pickPhotosByInterval } from '@/domain/book'
import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { Chip } from '../ui/Chip'

interface SelectionPresetsProps {
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  onChoose: (photos: readonly Photo[]) => void
}

/** Chips that each replace the whole selection. */
export function SelectionPresets({
  photos,
  dayOneDate,
  onChoose,
}: SelectionPresetsProps): JSX.Element {
  const choiceStrings = strings.books.photoChoice
  const favorites = useMemo(() => photos.filter(photo => photo.isFavorite), [photos])
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip label={choiceStrings.all} onPress={() => onChoose(photos)} />
      <Chip
        label={choiceStrings.favorites}
        isDisabled={favorites.length === 0}
        onPress={() => onChoose(favorites)}
      />
      {(['week', 'month'] as const).map(interval => (
        <Chip
          key={interval}
          label={choiceStrings[interval]}
          onPress={() => onChoose(pickPhotosByInterval(photos, interval, dayOneDate))}
        />
      ))}
      <Chip label={choiceStrings.none} onPress={() => onChoose([])} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
