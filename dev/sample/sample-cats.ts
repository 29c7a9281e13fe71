import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'

import { catSchema, type Book, type Cat } from '@/domain/schemas'
import { createCalendarDate, createTimestamp } from '@/domain/timestamps'

import { createSampleId } from './sample-ids'
import { createKittenPose, type KittenPose } from '../kitten/kitten-pose'

export interface CatProfile {
  id: string
  name: string
  coat: KittenPose['coat']
  ageDays: number
  photoDayNumbers: number[]
  /** Growth rises linearly with the day number, from 0 in the first photo to this in the last. */
  finalGrowth: number
  /** Each later photo adds 1. Seeds are unique across cats, because they also set the photo ids. */
  firstSeed: number
}

/** A photo before it is drawn. */
export interface PhotoPlan {
  id: string
  catId: string
  takenAt: string
  pose: KittenPose
}

const KITTEN_BOOK_PHOTO_COUNT = 5

export const MISO: CatProfile = {
  id: createSampleId('cat', 0),
  name: 'Miso',
  coat: 'ginger',
  ageDays: 315,
  photoDayNumbers: [38, 45, 59, 73, 94, 122, 150, 185, 220, 255, 297, 314],
  finalGrowth: 1,
  firstSeed: 9,
}

export const BISCUIT: CatProfile = {
  id: createSampleId('cat', 1),
  name: 'Biscuit',
  coat: 'gray',
  ageDays: 63,
  photoDayNumbers: [28, 35, 42, 49, 56, 62],
  finalGrowth: 0.35,
  firstSeed: 32,
}

export function createSampleCat(profile: CatProfile, now: Date): Cat {
  const startTime = subDays(now, profile.ageDays)
  return catSchema.parse({
    id: profile.id,
    name: profile.name,
    startDate: createCalendarDate(startTime),
    createdAt: createTimestamp(startTime),
    updatedAt: createTimestamp(startTime),
  })
}

/** Returns the cat's photos, oldest first. */
export function listPhotoPlans(profile: CatProfile, now: Date): PhotoPlan[] {
  const startTime = set(subDays(now, profile.ageDays), { hours: 10, minutes: 30 })
  const firstDayNumber = Math.min(...profile.photoDayNumbers)
  const growthPerDay = profile.finalGrowth / (Math.max(...profile.photoDayNumbers) - firstDayNumber)
  return profile.photoDayNumbers.map((dayNumber, index) => {
    const seed = profile.firstSeed + index
    const growth = (dayNumber - firstDayNumber) * growthPerDay
    return {
      id: createSampleId('photo', seed),
      catId: profile.id,
      takenAt: createTimestamp(addDays(startTime, dayNumber - 1)),
      pose: { ...createKittenPose(seed, growth), coat: profile.coat },
    }
  })
}

export function createSampleBooks(now: Date): Book[] {
  const photoIds = listPhotoPlans(MISO, now).map(plan => plan.id)
  const books = [
    { title: 'Miso’s first year', photoIds, coverIndex: 5, ageDays: 1 },
    {
      title: 'Tiny days',
      photoIds: photoIds.slice(0, KITTEN_BOOK_PHOTO_COUNT),
      coverIndex: 0,
      ageDays: 200,
    },
  ]
  return books.map((book, index) => ({
    id: createSampleId('book', index),
    catId: MISO.id,
    title: book.title,
    catName: MISO.name,
    coverPhotoId: book.photoIds[book.coverIndex] ?? null,
    photoIds: book.photoIds,
    theme: index === 0 ? 'blush' : 'mint',
    dedication: index === 0 ? 'For Mom, with love and fur' : null,
    hasClosingPage: index === 0,
    updatedAt: createTimestamp(subDays(now, book.ageDays)),
  }))
}
