import fc from 'fast-check'

import { createPhoto } from '../../../testing/library'
import { MAX_PENDING_REQUEST_COUNT, scheduleReminders } from '../reminder-schedule'
import { getLastPhotoDate, isPhotoDue } from '../reminders'
import { REMINDER_FREQUENCIES } from '../schemas'
import { addDaysToDate, createCalendarDate } from '../timestamps'

const SUNDAYS = { frequency: 'weekly', hour: 10, minute: 0, weekday: 0, dayOfMonth: 15 }
const DAILY = { ...SUNDAYS, frequency: 'daily' }
const MONTHLY = { ...SUNDAYS, frequency: 'monthly' }
const MONDAY_MORNING = new Date('2025-03-10T08:00:00Z')

/** Returns the times at which the system fires `trigger` within `dayCount` days of `now`. */
function listFiringTimes(trigger, now, dayCount) {
  const days = Array.from(
    { length: dayCount },
    (_, index) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + index, 12)
  )
  if (trigger.frequency === 'once') {
    return days.some(day => day.toDateString() === trigger.date.toDateString())
      ? [trigger.date]
      : []
  }
  return days
    .filter(day => trigger.frequency !== 'weekly' || day.getDay() === trigger.weekday)
    .filter(day => trigger.frequency !== 'monthly' || day.getDate() === trigger.dayOfMonth)
    .map(day => new Date(day.setHours(trigger.hour, trigger.minute)))
    .filter(time => time > now)
}

function listCatFiringTimes(schedule, catId, now, dayCount) {
  return schedule
    .filter(request => request.catId === catId)
    .flatMap(({ trigger }) => listFiringTimes(trigger, now, dayCount))
    .sort((first, second) => first - second)
}

function listDueTimes({ reminder, lastPhotoDate }, now, dayCount) {
  return listFiringTimes(reminder, now, dayCount).filter(time =>
    isPhotoDue(reminder, lastPhotoDate, createCalendarDate(time))
  )
}

const subjectArbitrary = fc.record({
  reminder: fc.record({
    frequency: fc.constantFrom(...REMINDER_FREQUENCIES),
    hour: fc.integer({ min: 0, max: 23 }),
    minute: fc.integer({ min: 0, max: 59 }),
    weekday: fc.integer({ min: 0, max: 6 }),
    dayOfMonth: fc.integer({ min: 1, max: 28 }),
  }),
  photoDayOffset: fc.option(fc.oneof(fc.integer({ min: -40, max: 1 }), fc.constant(0))),
})

/** Checks `assertSchedule` for up to `maxCatCount` cats, at any time of a year, in four zones. */
function checkSchedules(maxCatCount, assertSchedule) {
  const property = fc.property(
    fc.array(subjectArbitrary, { minLength: 1, maxLength: maxCatCount, size: 'max' }),
    fc.date({ min: new Date('2024-01-01'), max: new Date('2025-01-01'), noInvalidDate: true }),
    fc.constantFrom('UTC', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Tokyo'),
    (cats, now, timeZone) => {
      setTimeZone(timeZone)
      const subjects = cats.map(({ reminder, photoDayOffset }, index) => ({
        catId: String(index),
        reminder,
        lastPhotoDate:
          photoDayOffset === null ? null : addDaysToDate(createCalendarDate(now), photoDayOffset),
      }))
      assertSchedule(scheduleReminders(subjects, now), subjects, now)
    }
  )
  fc.assert(property, { numRuns: 40 })
}

describe('isPhotoDue', () => {
  test.each([
    ['daily, with a photo today', DAILY, '2025-03-16', '2025-03-16', false],
    ['daily, with a photo yesterday', DAILY, '2025-03-15', '2025-03-16', true],
    ['weekly, with a photo six days ago', SUNDAYS, '2025-03-10', '2025-03-16', false],
    ['weekly, with a photo a week ago', SUNDAYS, '2025-03-09', '2025-03-16', true],
    ['monthly, with a photo this month', MONTHLY, '2025-03-01', '2025-03-15', false],
    ['monthly, with a photo last month', MONTHLY, '2025-02-28', '2025-03-15', true],
    ['monthly, before the day of the reminder', MONTHLY, '2025-02-01', '2025-03-14', false],
    ['on, without any photo', MONTHLY, null, '2025-03-14', true],
    ['off', null, null, '2025-03-14', false],
  ])('when %s', (_, reminder, lastPhotoDate, date, expected) => {
    expect(isPhotoDue(reminder, lastPhotoDate, date)).toBe(expected)
  })
})

test('ignores a photo that a wrong clock dated in the future', () => {
  const photos = ['2025-03-01', '2031-01-01'].map(date =>
    createPhoto({ takenAt: `${date}T12:00:00Z` })
  )

  expect(getLastPhotoDate(photos, '2025-03-10')).toBe('2025-03-01')
})

describe('scheduleReminders', () => {
  test('uses one repeating trigger when nothing is skipped', () => {
    const subject = { catId: 'miso', reminder: SUNDAYS, lastPhotoDate: '2025-03-09' }

    expect(scheduleReminders([subject], MONDAY_MORNING)).toEqual([
      { catId: 'miso', trigger: SUNDAYS },
    ])
  })

  test('skips the Sunday of a week that has a photo', () => {
    const subject = { catId: 'miso', reminder: SUNDAYS, lastPhotoDate: '2025-03-10' }
    const schedule = scheduleReminders([subject], MONDAY_MORNING)

    expect(listCatFiringTimes(schedule, 'miso', MONDAY_MORNING, 21)).toEqual([
      new Date('2025-03-23T10:00:00Z'),
      new Date('2025-03-30T10:00:00Z'),
    ])
  })

  test('fires every due occurrence of two cats exactly once for three weeks', () => {
    checkSchedules(2, (schedule, subjects, now) => {
      for (const subject of subjects) {
        expect(listCatFiringTimes(schedule, subject.catId, now, 21)).toEqual(
          listDueTimes(subject, now, 21)
        )
      }
    })
  })

  test('never exceeds the limit of pending requests', () => {
    checkSchedules(70, schedule => {
      expect(schedule.length).toBeLessThanOrEqual(MAX_PENDING_REQUEST_COUNT)
    })
  })

  test('fires first at the next due occurrence of each of twenty cats', () => {
    checkSchedules(20, (schedule, subjects, now) => {
      for (const subject of subjects) {
        const [firstTime] = listCatFiringTimes(schedule, subject.catId, now, 70)
        expect(firstTime).toEqual(listDueTimes(subject, now, 70)[0])
      }
    })
  })

  test('still fires for each of twenty cats after eight weeks without a launch', () => {
    checkSchedules(20, (schedule, subjects, now) => {
      const horizonDate = addDaysToDate(createCalendarDate(now), 56)
      for (const { catId } of subjects) {
        const lastTime = listCatFiringTimes(schedule, catId, now, 100).at(-1)
        expect(createCalendarDate(lastTime) >= horizonDate).toBe(true)
      }
    })
  })
})
