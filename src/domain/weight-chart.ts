import type { WeightEntry, WeightSystem } from './schemas'
import { getEpochDay, getEpochDayDate } from './timestamps'
import { GRAMS_PER_UNIT, type SimpleUnit } from './weight'

export interface ChartTick<T> {
  /** From 0 to 1 along the axis. */
  position: number
  value: T
}

export type AgeUnit = 'day' | 'week' | 'month' | 'year'

type TimeAxis =
  | { type: 'age'; unit: AgeUnit; ticks: ChartTick<number>[] }
  | { type: 'date'; ticks: ChartTick<string>[] }

export interface WeightChart {
  /** Fractions of the plot, from its lower left corner. */
  points: { x: number; y: number }[]
  weightAxis: { unit: SimpleUnit; ticks: ChartTick<number>[] }
  timeAxis: TimeAxis
}

export interface WeightChartOptions {
  system: WeightSystem
  birthDate: string | null
}

interface DayRange {
  firstDay: number
  lastDay: number
}

const DAYS_PER_AGE_UNIT = { day: 1, week: 7, month: 30.4375, year: 365.25 }
const MAX_INTERVAL_COUNT = 6
/** A weight may exceed the top grid line by this fraction of a step. */
const OVERSHOOT_STEP_FRACTION = 0.3

/** Returns the smallest of 1, 2, 5, 10, 20… that divides `range` into few enough intervals. */
function getTickStep(range: number): number {
  const minStep = Math.max(range / MAX_INTERVAL_COUNT, 1)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10)
}

function listMultiples(step: number, maxValue: number): number[] {
  return Array.from({ length: Math.floor(maxValue / step) + 1 }, (_, index) => index * step)
}

function getAxisUnit(maxGrams: number, system: WeightSystem): SimpleUnit {
  const [smallUnit, largeUnit] =
    system === 'metric' ? (['g', 'kg'] as const) : (['oz', 'lb'] as const)
  return maxGrams > 2 * GRAMS_PER_UNIT[largeUnit] ? largeUnit : smallUnit
}

function getAgeUnit(dayCount: number): AgeUnit {
  if (dayCount < 21) return 'day'
  if (dayCount < 120) return 'week'
  return dayCount < 1000 ? 'month' : 'year'
}

/** A range of one day has its only position in the middle. */
function getDayPosition({ firstDay, lastDay }: DayRange, day: number): number {
  return firstDay === lastDay ? 0.5 : (day - firstDay) / (lastDay - firstDay)
}

function createAgeAxis(dayCount: number): TimeAxis {
  const unit = getAgeUnit(dayCount)
  const age = dayCount / DAYS_PER_AGE_UNIT[unit]
  const values = listMultiples(getTickStep(age), age).slice(1)
  return { type: 'age', unit, ticks: values.map(value => ({ position: value / age, value })) }
}

function createDateAxis(range: DayRange): TimeAxis {
  const middleDay = Math.floor((range.firstDay + range.lastDay) / 2)
  const ticks = [...new Set([range.firstDay, middleDay, range.lastDay])].map(day => ({
    position: getDayPosition(range, day),
    value: getEpochDayDate(day),
  }))
  return { type: 'date', ticks }
}

/** The time axis shows the age when the weights cover at least half of the cat's life. */
function createTimeScale(
  days: readonly number[],
  birthDate: string | null
): { range: DayRange; axis: TimeAxis } {
  const range = { firstDay: days[0] ?? 0, lastDay: days.at(-1) ?? 0 }
  const coveredDayCount = range.lastDay - range.firstDay
  const birthDay = birthDate === null ? -Infinity : getEpochDay(birthDate)
  const firstAge = range.firstDay - birthDay
  if (coveredDayCount === 0 || firstAge < 0 || firstAge > coveredDayCount) {
    return { range, axis: createDateAxis(range) }
  }
  return { range: { ...range, firstDay: birthDay }, axis: createAgeAxis(range.lastDay - birthDay) }
}

/** Scales `weights`, which are sorted oldest first and not empty. The weight axis starts at 0. */
export function createWeightChart(
  weights: readonly WeightEntry[],
  { system, birthDate }: WeightChartOptions
): WeightChart {
  const maxGrams = weights.reduce((max, { weightGrams }) => Math.max(max, weightGrams), 0)
  const unit = getAxisUnit(maxGrams, system)
  const maxValue = maxGrams / GRAMS_PER_UNIT[unit]
  const step = getTickStep(maxValue)
  const topTickValue = step * Math.ceil(maxValue / step - OVERSHOOT_STEP_FRACTION)
  const topValue = Math.max(topTickValue, maxValue)
  const days = weights.map(weight => getEpochDay(weight.occurredAt))
  const { range, axis } = createTimeScale(days, birthDate)
  return {
    points: weights.map((weight, index) => ({
      x: getDayPosition(range, days[index] ?? 0),
      y: weight.weightGrams / GRAMS_PER_UNIT[unit] / topValue,
    })),
    weightAxis: {
      unit,
      ticks: listMultiples(step, topValue).map(value => ({ position: value / topValue, value })),
    },
    timeAxis: axis,
  }
}
