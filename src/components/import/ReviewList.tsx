import { FlashList } from '@shopify/flash-list'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ReviewItem } from '@/domain/import-review'
import { getCalendarDate } from '@/domain/timestamps'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { ReviewRow } from './ReviewRow'
import type { ImportReview } from './use-import-review'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { useDatePrompt } from '../ui/use-date-prompt'

export function ReviewList({ review }: { review: ImportReview }): JSX.Element {
  const { items, undatedItems, hasNewItems, dayOneDate, setCalendarDate } = review
  const earlyItems = undatedItems.filter(item => item.status === 'dateTooEarly')
  const { surface, outline } = useTheme()
  const requestDate = useDatePrompt()
  const importStrings = strings.photoImport

  const editDate = useAsyncAction(async (item: ReviewItem) => {
    const initialDate =
      item.status === 'ready' && item.date ? getCalendarDate(item.date.takenAt) : null
    const date = await requestDate({ title: importStrings.datePromptTitle, initialDate })
    if (date !== undefined) setCalendarDate([item], date)
  })
  const editUndatedItems = useAsyncAction(async () => {
    const { promptTitle, promptMessage } = importStrings.dateAll
    const date = await requestDate({
      title: promptTitle,
      message: promptMessage,
      initialDate: null,
    })
    if (date !== undefined) setCalendarDate(undatedItems, date)
  })

  const header = (
    <View style={styles.header}>
      <AppText variant="detail" color="onSurfaceVariant">
        {hasNewItems ? importStrings.hint : importStrings.nothingNew}
      </AppText>
      {undatedItems.length > 1 && (
        <Banner
          icon="calendar-edit-outline"
          title={importStrings.dateAll.formatTitle(undatedItems.length)}
          action={{ label: importStrings.dateAll.action, onPress: editUndatedItems.run }}
        />
      )}
      {earlyItems.length > 0 && (
        <Banner
          icon="clock-alert-outline"
          title={importStrings.earlyDates.formatTitle(earlyItems.length)}
          message={importStrings.earlyDates.message}
          action={{
            label: importStrings.earlyDates.formatAction(earlyItems.length),
            onPress: () => review.confirmDates(earlyItems),
          }}
        />
      )}
    </View>
  )

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.uri}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: surface, borderColor: outline },
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          <ReviewRow
            item={item}
            dayOneDate={dayOneDate}
            onEditDate={editDate.run}
            onToggle={review.toggleExclusion}
          />
        </View>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cell: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
})
