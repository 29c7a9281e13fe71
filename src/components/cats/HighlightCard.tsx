import { useNavigation } from '@react-navigation/native'
import { useMemo, type JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { findHighlight, type Birthday, type Memory } from '@/domain/highlights'
import { useAppState } from '@/hooks/use-app-context'
import { useCatTimeline } from '@/hooks/use-records'
import { useToday } from '@/hooks/use-today'
import { formatMonths } from '@/i18n/ages'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { SmallPrint } from '../photos/SmallPrint'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Icon, IconBadge } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const PRINT_WIDTH = 58

function useCardStyle(): StyleProp<ViewStyle> {
  const { surface, outline } = useTheme()
  return [styles.card, { backgroundColor: surface, borderColor: outline }]
}

function HighlightText({ title, message }: { title: string; message: string }): JSX.Element {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {message}
      </AppText>
    </View>
  )
}

function MemoryCard({ cat, photo, monthCount }: Memory): JSX.Element {
  const navigation = useNavigation()
  const { dayOneDate } = useCatTimeline(cat.id)
  const title = strings.cats.memory.formatTitle(formatMonths({ monthCount }))
  const message = strings.cats.memory.formatMessage(
    cat.name,
    formatPhotoDay(dayOneDate, photo.takenAt)
  )
  return (
    <ScalingPressable
      aria-label={`${title}. ${message}`}
      onPress={() => navigation.navigate('Comparison', { catId: cat.id, earlierPhotoId: photo.id })}
      style={[useCardStyle(), styles.row]}
    >
      <View style={styles.print}>
        <SmallPrint photo={photo} title="" width={PRINT_WIDTH} />
      </View>
      <HighlightText title={title} message={message} />
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </ScalingPressable>
  )
}

function BirthdayCard({ cat, ageYears, remainingDayCount }: Birthday): JSX.Element {
  const navigation = useNavigation()
  const hasPhotos = useCatTimeline(cat.id).photos.length > 0
  const birthdayStrings = strings.cats.birthday
  const catId = cat.id
  return (
    <View style={useCardStyle()}>
      <View style={styles.row}>
        <IconBadge name="cake-variant-outline" />
        <HighlightText
          title={birthdayStrings.formatTitle(cat.name, ageYears, remainingDayCount)}
          message={hasPhotos ? birthdayStrings.message : birthdayStrings.noPhotos}
        />
      </View>
      {hasPhotos && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={birthdayStrings.video}
            onPress={() => navigation.navigate('Video', { catId })}
            style={styles.action}
          />
          <Button
            variant="secondary"
            label={birthdayStrings.book}
            onPress={() => navigation.navigate('BookBuilder', { catId, preset: 'firstYear' })}
            style={styles.action}
          />
        </View>
      )}
    </View>
  )
}

/** The one card below the cats: a birthday within a week, or else a memory. */
export function HighlightCard(): JSX.Element | null {
  const library = useAppState(state => state.library)
  const today = useToday()
  const highlight = useMemo(() => findHighlight(library, today), [library, today])
  if (highlight === null) return null
  return highlight.type === 'birthday' ? (
    <BirthdayCard {...highlight} />
  ) : (
    <MemoryCard {...highlight} />
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  print: { transform: [{ rotate: '-4deg' }] },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
})
