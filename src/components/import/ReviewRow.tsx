import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { isSkipped, type ReviewItem } from '@/domain/import-review'
import { useServices } from '@/hooks/use-app-context'
import { formatPhotoDay } from '@/i18n/captions'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { spacing } from '@/theme/tokens'

import { AppText, type ThemeColor } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

const THUMBNAIL_SIZE = 60

interface ReviewRowProps {
  item: ReviewItem
  dayOneDate: string
  onEditDate: (item: ReviewItem) => void
}

interface RowText {
  title: string
  detail: string
  titleColor: ThemeColor
}

function getRowText({ status, name, takenAt }: ReviewItem, dayOneDate: string): RowText {
  const { row } = strings.photoImport
  const dateOrName = takenAt === null ? name : formatLongDate(takenAt)
  switch (status) {
    case 'undated': {
      const title = takenAt === null ? row.noDate : row.futureDate
      return { title, detail: row.chooseDate, titleColor: 'link' }
    }
    case 'ready': {
      const detail = formatPhotoDay(dayOneDate, takenAt ?? dayOneDate)
      return { title: dateOrName, detail, titleColor: 'onSurface' }
    }
    case 'alreadyImported':
    case 'repeated':
      return { title: dateOrName, detail: row[status], titleColor: 'onSurfaceVariant' }
    case 'unreadable':
      return { title: name, detail: row.unreadable, titleColor: 'onSurfaceVariant' }
  }
}

export function ReviewRow({ item, dayOneDate, onEditDate }: ReviewRowProps): JSX.Element {
  const { files } = useServices()
  const { surfaceVariant } = useTheme()
  const { title, detail, titleColor } = getRowText(item, dayOneDate)
  const thumbnailUri = item.inspection?.isReadable ? item.inspection.thumbnailUri : null

  const content = (
    <>
      <View style={[styles.thumbnail, { backgroundColor: surfaceVariant }]}>
        {thumbnailUri === null ? (
          <Icon
            name={item.status === 'unreadable' ? 'image-broken-variant' : 'image-outline'}
            color="onSurfaceVariant"
          />
        ) : (
          <Image
            source={{ uri: files.getImageUri(thumbnailUri) }}
            recyclingKey={item.uri}
            cachePolicy="memory"
            accessibilityLabel=""
            style={[StyleSheet.absoluteFill, isSkipped(item) && styles.skippedImage]}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
    </>
  )
  if (isSkipped(item)) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <ScalingPressable
      aria-label={`${title}, ${detail}, ${item.name}`}
      onPress={() => onEditDate(item)}
      style={styles.row}
    >
      {content}
      <Icon name="calendar-edit-outline" size={22} color="onSurfaceVariant" />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  skippedImage: { opacity: 0.45 },
  text: { flex: 1 },
})
