import fc from 'fast-check'

import { getEpochDay, getEpochDayDate } from '@/domain/timestamps'
import { createWeightChart } from '@/domain/weight-chart'

import { createFakeServices } from '../../../dev/services.fake'
import { createEntry } from '../../../testing/entries'
import { decodePixels } from '../../../testing/pixels'
import { renderJpeg } from '../offscreen'
import { drawRoundedRect } from '../primitives'
import { drawWeightChart } from '../weight-chart'

const BIRTH_DATE = '2026-03-01'
const OPTIONS = { system: 'metric', birthDate: BIRTH_DATE }

/** Each point is an age in days and a weight in grams. */
function createWeights(points) {
  return points.map(([ageDays, weightGrams]) => {
    const occurredAt = `${getEpochDayDate(getEpochDay(BIRTH_DATE) + ageDays)}T12:00:00Z`
    return createEntry({ kind: 'weight', occurredAt, weightGrams })
  })
}

function listTickValues(axis) {
  return axis.ticks.map(tick => tick.value)
}

const FIRST_YEAR_WEIGHTS = createWeights([
  [37, 550],
  [313, 4100],
])

test('marks a first year in kilograms', () => {
  const { weightAxis } = createWeightChart(FIRST_YEAR_WEIGHTS, OPTIONS)

  expect([weightAxis.unit, listTickValues(weightAxis)]).toEqual(['kg', [0, 1, 2, 3, 4]])
})

test('marks a first year in months of age', () => {
  const { timeAxis } = createWeightChart(FIRST_YEAR_WEIGHTS, OPTIONS)

  expect([timeAxis.unit, listTickValues(timeAxis)]).toEqual(['month', [2, 4, 6, 8, 10]])
})

test('marks dates when the birthday is unknown', () => {
  const { timeAxis } = createWeightChart(FIRST_YEAR_WEIGHTS, { ...OPTIONS, birthDate: null })

  expect(listTickValues(timeAxis)).toEqual(['2026-04-07', '2026-08-23', '2027-01-08'])
})

test('spreads the recent weights of an old cat over the whole width', () => {
  const weights = createWeights([
    [3000, 4300],
    [3060, 4100],
  ])

  expect(createWeightChart(weights, OPTIONS).points.map(point => point.x)).toEqual([0, 1])
})

test('keeps every point and tick inside the plot', () => {
  const point = fc.tuple(fc.integer({ min: -30, max: 8000 }), fc.integer({ min: 30, max: 20_000 }))
  const system = fc.constantFrom('metric', 'imperial')
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), system, (points, system) => {
      const weights = createWeights(points.sort(([first], [second]) => first - second))
      const chart = createWeightChart(weights, { ...OPTIONS, system })
      const positions = [
        ...chart.points.flatMap(({ x, y }) => [x, y]),
        ...[...chart.weightAxis.ticks, ...chart.timeAxis.ticks].map(tick => tick.position),
      ]

      expect(positions.filter(position => !(position >= 0 && position <= 1))).toEqual([])
    })
  )
})

test.each([1, 2, 1000])('draws the latest of %i rising weights at the top', async count => {
  const fonts = await createFakeServices().fonts.loadFonts()
  const weights = createWeights(
    Array.from({ length: count }, (_, day) => [day, 4001 - count + day])
  )
  const bounds = { x: 0, y: 0, width: 320, height: 200 }
  const colors = { line: '#FF0000', grid: '#DDDDDD', label: '#000000', background: '#FFFFFF' }

  const { getColor } = decodePixels(
    renderJpeg(bounds, canvas => {
      drawRoundedRect(canvas, bounds, 0, { color: colors.background })
      drawWeightChart(canvas, fonts, weights, bounds, { ...OPTIONS, fontSize: 12, colors })
    })
  )

  const topRow = Array.from({ length: bounds.width }, (_, x) => getColor(x, 10))
  expect(topRow.some(([red, green]) => red - green > 100)).toBe(true)
})
