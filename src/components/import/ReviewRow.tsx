import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { isSkipped, type ReviewItem } from '@/domain/import-review'
import { useServices } from '@/hooks/use-app-context'
import { formatPhotoDay } from '@/i18n/captions'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_HEADING_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

import { CheckMark } from '../photos/CheckMark'
import { AppText, type ThemeColor } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const THUMBNAIL_SIZE = 60

interface ReviewRowProps {
  item: ReviewItem
  dayOneDate: string
  onEditDate: (item: ReviewItem) => void
  onToggle: (item: ReviewItem) => void
}

interface RowText {
  title: string
  detail: string
  titleColor: ThemeColor
  /** Names the source of a date that is only a suggestion. */
  suggestion?: string
}

function getRowText(item: ReviewItem, dayOneDate: string): RowText {
  const { status, name, date, isExcluded } = item
  const { row, suggestions } = strings.photoImport
  const dateOrName = date === null ? name : formatLongDate(date.takenAt)
  if (isExcluded && !isSkipped(item)) {
    return { title: dateOrName, detail: row.excluded, titleColor: 'onSurfaceVariant' }
  }
  switch (status) {
    case 'dateMissing':
    case 'dateInFuture':
      return { title: row[status], detail: row.chooseDate, titleColor: 'link' }
    case 'dateTooEarly':
      return { title: row.formatEarlyDate(dateOrName), detail: row.chooseDate, titleColor: 'link' }
    case 'ready': {
      const detail = formatPhotoDay(dayOneDate, date?.takenAt ?? dayOneDate)
      const source = date?.source
      const isSuggested = source === 'fileName' || source === 'modification'
      const suggestion = isSuggested ? suggestions[source] : undefined
      return { title: dateOrName, detail, titleColor: 'onSurface', suggestion }
    }
    case 'alreadyImported':
    case 'repeated':
      return { title: dateOrName, detail: row[status], titleColor: 'onSurfaceVariant' }
    case 'oversized':
    case 'unreadable':
      return { title: name, detail: row[status], titleColor: 'onSurfaceVariant' }
  }
}

function Thumbnail({ item }: { item: ReviewItem }): JSX.Element {
  const { files } = useServices()
  const { surfaceVariant } = useTheme()
  const { inspection } = item
  const thumbnailUri = inspection?.isReadable ? inspection.thumbnailUri : null
  return (
    <View style={[styles.thumbnail, { backgroundColor: surfaceVariant }]}>
      {thumbnailUri === null ? (
        <Icon
          name={inspection?.isReadable === false ? 'image-broken-variant' : 'image-outline'}
          color="onSurfaceVariant"
        />
      ) : (
        <Image
          source={{ uri: files.getImageUri(thumbnailUri) }}
          recyclingKey={item.uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, (isSkipped(item) || item.isExcluded) && styles.dimmed]}
        />
      )}
    </View>
  )
}

export function ReviewRow({ item, dayOneDate, onEditDate, onToggle }: ReviewRowProps): JSX.Element {
  const { title, detail, titleColor, suggestion } = getRowText(item, dayOneDate)
  const content = (
    <>
      <Thumbnail item={item} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {detail}
        </AppText>
        {suggestion !== undefined && (
          <AppText variant="caption" color="link" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
            {suggestion}
          </AppText>
        )}
      </View>
    </>
  )
  if (isSkipped(item)) {
    return (
      <View accessible style={[styles.content, styles.skippedContent]}>
        {content}
      </View>
    )
  }
  return (
    <View style={styles.row}>
      <ScalingPressable
        aria-label={[title, detail, suggestion, item.name].filter(Boolean).join(', ')}
        onPress={() => (item.isExcluded ? onToggle(item) : onEditDate(item))}
        style={styles.content}
      >
        {content}
      </ScalingPressable>
      <ScalingPressable
        role="checkbox"
        aria-label={strings.photoImport.row.formatInclusion(item.name)}
        aria-checked={!item.isExcluded}
        onPress={() => onToggle(item)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={!item.isExcluded} />
      </ScalingPressable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  skippedContent: { paddingRight: spacing.lg },
  checkbox: { width: sizes.floatingButton, alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.45 },
  text: { flex: 1 },
})
