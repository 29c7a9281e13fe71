import { FlashList } from '@shopify/flash-list'
import type { JSX } from 'react'
import { StyleSheet, View, type ScrollViewProps } from 'react-native'

import type { ReviewItem } from '@/domain/import-review'
import { getCalendarDate } from '@/domain/timestamps'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { ReviewRow } from './ReviewRow'
import type { ImportReview } from './use-import-review'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { ListGroupCell } from '../ui/ListGroupCell'
import { useDatePrompt } from '../ui/use-date-prompt'

interface ReviewListProps extends Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> {
  review: ImportReview
}

export function ReviewList({ review, ...scrollProps }: ReviewListProps): JSX.Element {
  const { items, undatedItems, hasNewItems, dayOneDate, setCalendarDate } = review
  const earlyItems = undatedItems.filter(item => item.status === 'dateTooEarly')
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
      {...scrollProps}
      data={items}
      keyExtractor={item => item.uri}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          <ReviewRow
            item={item}
            dayOneDate={dayOneDate}
            onEditDate={editDate.run}
            onToggle={review.toggleExclusion}
          />
        </ListGroupCell>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
