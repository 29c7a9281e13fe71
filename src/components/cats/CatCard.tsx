import { memo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getElapsedTime } from '@/domain/day-count'
import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay, joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { CatPortrait } from './CatPortrait'
import { Card } from '../ui/Card'

interface CatCardProps {
  catId: string
  onPress: (catId: string) => void
}

export const CatCard = memo(function CatCard({ catId, onPress }: CatCardProps): JSX.Element {
  const { cat, photos, dayOneDate, hasDayCount, today } = useCatTimeline(catId)
  const latestPhoto = photos.at(-1)
  const detail = latestPhoto
    ? joinDetails(
        strings.common.formatPhotoCount(photos.length),
        strings.cats.formatLastPhoto(
          strings.time.formatDaysAgo(getElapsedTime(latestPhoto.takenAt, today).dayCount)
        )
      )
    : strings.cats.noPhotos
  return (
    <Card
      picture={
        <View style={styles.picture}>
          <CatPortrait photo={latestPhoto} />
        </View>
      }
      title={cat.name}
      detail={detail}
      badge={hasDayCount ? formatPhotoDay(dayOneDate, today) : null}
      onPress={() => onPress(catId)}
    />
  )
})

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.6 },
})
