import { set } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'
import { subMonths } from 'date-fns/subMonths'

import { createReminder } from '@/domain/reminders'
import { catSchema, type Book, type Cat, type Reminder } from '@/domain/schemas'
import { createCalendarDate, createTimestamp } from '@/domain/timestamps'

import { createSampleId } from './sample-ids'
import { createKittenPose, type KittenPose } from '../kitten/kitten-pose'

export interface CatProfile {
  id: string
  name: string
  coat: KittenPose['coat']
  reminderFrequency: Reminder['frequency']
  ageDays: number
  /** The cat's age on Day 1. At 0 that day is its birth, and otherwise the day it came home. */
  startAgeDays: number
  photoDayNumbers: number[]
  captionsByDayNumber: Record<number, string>
  favoriteDayNumbers: number[]
  /** This day's photo moves to today's day of an earlier month, so the cat list has a memory. */
  memory?: { dayNumber: number; monthCount: number }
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
  caption: string | null
  isFavorite: boolean
  pose: KittenPose
}

const PHOTO_HOUR = 10
const KITTEN_BOOK_PHOTO_COUNT = 5

export const MISO: CatProfile = {
  id: createSampleId('cat', 0),
  name: 'Miso',
  coat: 'ginger',
  reminderFrequency: 'weekly',
  ageDays: 315,
  startAgeDays: 0,
  photoDayNumbers: [38, 45, 59, 73, 94, 122, 150, 185, 220, 255, 297, 314],
  captionsByDayNumber: {
    38: 'First night home',
    45: 'Fits in one hand',
    73: 'Found the sunny window',
    122: 'Discovered the top of the fridge',
    220: 'Waiting by the door for dinner, two hours early as usual',
    314: 'Not so tiny anymore',
  },
  favoriteDayNumbers: [38, 59, 122, 314],
  memory: { dayNumber: 220, monthCount: 3 },
  finalGrowth: 1,
  firstSeed: 9,
}

export const BISCUIT: CatProfile = {
  id: createSampleId('cat', 1),
  name: 'Biscuit',
  coat: 'gray',
  reminderFrequency: 'daily',
  ageDays: 63,
  startAgeDays: 30,
  photoDayNumbers: [28, 35, 42, 49, 56, 62],
  captionsByDayNumber: { 42: 'All ears' },
  favoriteDayNumbers: [42],
  finalGrowth: 0.35,
  firstSeed: 32,
}

/** Turns one within a week. */
export const PEPPER: CatProfile = {
  id: createSampleId('cat', 2),
  name: 'Pepper',
  coat: 'gray',
  reminderFrequency: 'monthly',
  ageDays: 362,
  startAgeDays: 0,
  photoDayNumbers: [56, 140, 250, 360],
  captionsByDayNumber: { 360: 'Almost one' },
  favoriteDayNumbers: [56],
  finalGrowth: 1,
  firstSeed: 48,
}

export function createSampleCat(profile: CatProfile, now: Date): Cat {
  const startTime = subDays(now, profile.ageDays)
  const isBirth = profile.startAgeDays === 0
  return catSchema.parse({
    id: profile.id,
    name: profile.name,
    startDate: createCalendarDate(startTime),
    startDateType: isBirth ? 'birth' : 'adoption',
    birthDate: isBirth ? null : createCalendarDate(subDays(startTime, profile.startAgeDays)),
    reminder: createReminder(profile.reminderFrequency, createCalendarDate(now)),
    createdAt: createTimestamp(startTime),
    updatedAt: createTimestamp(startTime),
  })
}

/** Returns half past `hour` on the cat's day `dayNumber`. */
export function getSampleTimestamp(
  profile: CatProfile,
  now: Date,
  dayNumber: number,
  hour: number
): string {
  const date = subDays(now, profile.ageDays - (dayNumber - 1))
  return createTimestamp(set(date, { hours: hour, minutes: 30 }))
}

/** Returns the cat's photos, oldest first. */
export function listPhotoPlans(profile: CatProfile, now: Date): PhotoPlan[] {
  const firstDayNumber = Math.min(...profile.photoDayNumbers)
  const growthPerDay = profile.finalGrowth / (Math.max(...profile.photoDayNumbers) - firstDayNumber)
  return profile.photoDayNumbers.map((dayNumber, index) => {
    const seed = profile.firstSeed + index
    const growth = (dayNumber - firstDayNumber) * growthPerDay
    return {
      id: createSampleId('photo', seed),
      catId: profile.id,
      takenAt:
        dayNumber === profile.memory?.dayNumber
          ? createTimestamp(subMonths(now, profile.memory.monthCount))
          : getSampleTimestamp(profile, now, dayNumber, PHOTO_HOUR),
      caption: profile.captionsByDayNumber[dayNumber] ?? null,
      isFavorite: profile.favoriteDayNumbers.includes(dayNumber),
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
