import type { SkCanvas } from '@shopify/react-native-skia'

import type { Point, Rect } from '@/domain/geometry'
import type { WeightEntry } from '@/domain/schemas'
import {
  createWeightChart,
  type ChartTick,
  type WeightChart,
  type WeightChartOptions,
} from '@/domain/weight-chart'
import { formatDayAndMonth, formatNumber, formatShortDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'

import { drawSvgPath, drawWithPaint } from './primitives'
import { drawText } from './text'

interface WeightChartStyle extends WeightChartOptions {
  /** The size of the labels. Every other length is a multiple of it. */
  fontSize: number
  colors: { line: string; grid: string; label: string; background: string }
}

/** With more points, only the latest has a marker. */
const MAX_MARKER_COUNT = 24
const AREA_OPACITY = 0.1

function formatWeightTicks({ unit, ticks }: WeightChart['weightAxis']): ChartTick<string>[] {
  return ticks.map(({ position, value }, index) => ({
    position,
    value: index === ticks.length - 1 ? `${formatNumber(value)} ${unit}` : formatNumber(value),
  }))
}

function formatTimeTicks(axis: WeightChart['timeAxis']): ChartTick<string>[] {
  if (axis.type === 'age') {
    const unitName = strings.journal.ageUnits[axis.unit]
    return axis.ticks.map(({ position, value }, index) => ({
      position,
      value: index === 0 ? `${formatNumber(value)} ${unitName}` : formatNumber(value),
    }))
  }
  const years = new Set(axis.ticks.map(tick => tick.value.slice(0, 'YYYY'.length)))
  const formatDate = years.size === 1 ? formatDayAndMonth : formatShortDate
  return axis.ticks.map(({ position, value }) => ({ position, value: formatDate(value) }))
}

function drawSeries(
  canvas: SkCanvas,
  points: readonly Point[],
  baselineY: number,
  { fontSize, colors }: WeightChartStyle
): void {
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`
  const areaPath = `${linePath}V${baselineY}H${points[0]?.x ?? 0}Z`
  const stroke = { color: colors.line, strokeWidth: fontSize * 0.2 }
  drawSvgPath(canvas, areaPath, { color: colors.line, opacity: AREA_OPACITY })
  drawSvgPath(canvas, linePath, stroke)
  for (const { x, y } of points.length > MAX_MARKER_COUNT ? points.slice(-1) : points) {
    for (const options of [{ color: colors.background }, stroke]) {
      drawWithPaint(options, paint => canvas.drawCircle(x, y, fontSize * 0.36, paint))
    }
  }
}

/** Draws `weights`, which are sorted oldest first and not empty, with their axes in `bounds`. */
export function drawWeightChart(
  canvas: SkCanvas,
  fonts: FontSet,
  weights: readonly WeightEntry[],
  bounds: Rect,
  style: WeightChartStyle
): void {
  const { fontSize, colors } = style
  const chart = createWeightChart(weights, style)
  const label = { font: 'label', fontSize, color: colors.label } as const
  const labelHeight = fontSize * 1.6
  const weightLabelWidth = fontSize * 3.4
  const timeLabelWidth = fontSize * (chart.timeAxis.type === 'age' ? 3.4 : 7)
  const gridLeft = bounds.x + weightLabelWidth + fontSize / 2
  const right = bounds.x + bounds.width
  const baselineY = bounds.y + bounds.height - labelHeight - fontSize / 3
  const getX = (position: number): number =>
    gridLeft + fontSize + position * (right - gridLeft - 2 * fontSize)
  const getY = (position: number): number =>
    baselineY - position * (baselineY - bounds.y - labelHeight / 2)

  for (const { position, value } of formatWeightTicks(chart.weightAxis)) {
    const y = getY(position)
    const labelBounds = {
      x: bounds.x,
      y: y - labelHeight / 2,
      width: weightLabelWidth,
      height: labelHeight,
    }
    const gridStroke = { color: colors.grid, strokeWidth: fontSize / 12 }
    drawSvgPath(canvas, `M${gridLeft} ${y}H${right}`, gridStroke)
    drawText(canvas, fonts, value, labelBounds, { ...label, align: 'right' })
  }
  for (const { position, value } of formatTimeTicks(chart.timeAxis)) {
    const centeredX = getX(position) - timeLabelWidth / 2
    const isPastEdge = centeredX + timeLabelWidth > right + fontSize
    const labelBounds = {
      x: isPastEdge ? right - timeLabelWidth : centeredX,
      y: baselineY + fontSize / 3,
      width: timeLabelWidth,
      height: labelHeight,
    }
    drawText(canvas, fonts, value, labelBounds, {
      ...label,
      align: isPastEdge ? 'right' : 'center',
    })
  }
  const points = chart.points.map(({ x, y }) => ({ x: getX(x), y: getY(y) }))
  drawSeries(canvas, points, baselineY, style)
}
