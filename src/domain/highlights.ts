import { getBirthDate, getElapsedTime } from './day-count'
import { getCatPhotos, getCats, type Library } from './library'
import { findPartitionIndex } from './record-lists'
import type { Cat, Photo } from './schemas'
import { addDaysToDate, DAYS_PER_WEEK, getCalendarDate } from './timestamps'

const MONTHS_PER_YEAR = 12
/** Bounds the search when a photo is dated centuries ago. */
const MAX_MEMORY_MONTH_COUNT = 40 * MONTHS_PER_YEAR

export interface Birthday {
  type: 'birthday'
  cat: Cat
  ageYears: number
  /** 0 on the birthday itself. */
  remainingDayCount: number
}

export interface Memory {
  type: 'memory'
  cat: Cat
  photo: Photo
  /** How long ago `photo` was taken. */
  monthCount: number
}

function getAgeYears(birthDate: string, date: string): number {
  return Math.floor(getElapsedTime(birthDate, date).monthCount / MONTHS_PER_YEAR)
}

function findBirthday(cat: Cat, today: string): Birthday | null {
  const birthDate = getBirthDate(cat)
  if (birthDate === null) return null
  const previousAgeYears = getAgeYears(birthDate, addDaysToDate(today, -1))
  for (let remainingDayCount = 0; remainingDayCount <= DAYS_PER_WEEK; remainingDayCount += 1) {
    const ageYears = getAgeYears(birthDate, addDaysToDate(today, remainingDayCount))
    if (ageYears > Math.max(previousAgeYears, 0)) {
      return { type: 'birthday', cat, ageYears, remainingDayCount }
    }
  }
  return null
}

/** Returns the same day of an earlier month, as text: "2025-02-31" matches no photo. */
function getEarlierDateText(today: string, monthCount: number): string {
  const monthStart = new Date(today)
  monthStart.setUTCMonth(monthStart.getUTCMonth() - monthCount, 1)
  return monthStart.toISOString().slice(0, 'YYYY-MM'.length) + today.slice('YYYY-MM'.length)
}

/** Excludes the latest photo, because the comparison would compare it with itself. */
function listMemories(cat: Cat, photos: readonly Photo[], today: string): Memory[] {
  const firstPhoto = photos[0]
  if (!firstPhoto) return []
  const elapsedMonthCount = getElapsedTime(firstPhoto.takenAt, today).monthCount
  const maxMonthCount = Math.min(elapsedMonthCount, MAX_MEMORY_MONTH_COUNT)
  const memories: Memory[] = []
  for (let monthCount = 1; monthCount <= maxMonthCount; monthCount += 1) {
    const date = getEarlierDateText(today, monthCount)
    const photo = photos[findPartitionIndex(photos, ({ takenAt }) => takenAt < date)]
    if (photo && photo !== photos.at(-1) && getCalendarDate(photo.takenAt) === date) {
      memories.push({ type: 'memory', cat, photo, monthCount })
    }
  }
  return memories
}

/** Whole years rank before months, then older before newer. */
function getMemoryRank({ monthCount }: Memory): number {
  return monthCount + (monthCount % MONTHS_PER_YEAR === 0 ? MAX_MEMORY_MONTH_COUNT : 0)
}

/** Returns the nearest birthday within a week, or else a photo from this day of an earlier month. */
export function findHighlight(library: Library, today: string): Birthday | Memory | null {
  const cats = getCats(library)
  const [birthday] = cats
    .flatMap(cat => findBirthday(cat, today) ?? [])
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount)
  if (birthday) return birthday
  const [memory] = cats
    .flatMap(cat => listMemories(cat, getCatPhotos(library, cat.id), today))
    .sort((first, second) => getMemoryRank(second) - getMemoryRank(first))
  return memory ?? null
}
