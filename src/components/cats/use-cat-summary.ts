import { getBirthDate, getElapsedTime } from '@/domain/day-count'
import { getCatEntries } from '@/domain/library'
import { getLastPhotoDate, isPhotoDue } from '@/domain/reminders'
import { useAppState } from '@/hooks/use-app-context'
import type { CatTimeline } from '@/hooks/use-records'
import { useWeightSystem } from '@/hooks/use-weight-system'
import { formatAge } from '@/i18n/ages'
import { formatPhotoDay, joinDetails } from '@/i18n/captions'
import { formatWeight } from '@/i18n/entry-captions'
import { strings } from '@/i18n/strings'

interface CatSummary {
  isDue: boolean
  dayCaption: string | null
  /** The age and weight, unless they are unknown or a photo is missing or due. */
  detail: string
  accessibilityLabel: string
}

/** Returns the text of a cat's card. */
export function useCatSummary(timeline: CatTimeline): CatSummary {
  const { cat, photos, dayOneDate, hasDayCount, today } = timeline
  const weightSystem = useWeightSystem()
  const weight = useAppState(state =>
    getCatEntries(state.library, cat.id).findLast(entry => entry.kind === 'weight')
  )
  const lastPhotoDate = getLastPhotoDate(photos, today)
  const isDue = isPhotoDue(cat.reminder, lastPhotoDate, today)
  const dayCaption = hasDayCount ? formatPhotoDay(dayOneDate, today) : null
  const growth = joinDetails(
    getBirthDate(cat) === null ? null : formatAge(timeline, today),
    weight ? formatWeight(weight, weightSystem) : null
  )
  const relativeDay = strings.time.formatDaysAgo(
    getElapsedTime(lastPhotoDate ?? today, today).dayCount
  )
  const photoSummary =
    photos.length === 0
      ? strings.cats.noPhotos
      : joinDetails(
          strings.common.formatPhotoCount(photos.length),
          strings.cats.formatLastPhoto(relativeDay)
        )

  function getDetail(): string {
    if (photos.length === 0) return photoSummary
    if (isDue) return strings.cats.formatOverdue(relativeDay)
    return growth === '' ? photoSummary : growth
  }

  const accessibilityLabel = [cat.name, dayCaption, photoSummary, growth].filter(Boolean).join(', ')
  return { isDue, dayCaption, detail: getDetail(), accessibilityLabel }
}
