import type { Color } from 'gifenc'

import { clampValue } from '@/domain/geometry'

export interface IndexedImage {
  palette: Color[]
  indexes: Uint8Array
}

export interface PaletteOptions {
  maxColorCount: number
  /** Two `#RRGGBB` colors that stay exact and undithered, so that flat areas do not flicker. */
  flatColors: readonly [string, string]
}

/** A histogram bin: the pixels that share a 5-bit level in each channel. */
interface Bin {
  key: number
  color: Color
  /** The square root of the pixel count, so that small details such as eyes keep their color. */
  weight: number
}

interface DitheredImage {
  /** Each pixel's bin key. The two flat colors have keys `BIN_COUNT` and `BIN_COUNT + 1`. */
  keys: Uint16Array
  /** Pixel counts by bin key. */
  histogram: Int32Array
}

interface Cluster {
  bins: Bin[]
  mean: Color
  /** The channel with the largest squared error, and that error. */
  splitChannel: Channel
  squaredError: number
}

type Channel = 0 | 1 | 2

const CHANNELS = [0, 1, 2] as const
const BIN_COUNT = 1 << 15
/** A 4×4 Bayer matrix, scaled to the 8 values that one 5-bit level spans. */
const DITHER_THRESHOLDS = Uint8Array.of(0, 4, 1, 5, 6, 2, 7, 3, 1, 5, 0, 4, 7, 3, 6, 2)
/** Maps a channel's value plus a threshold to its level. A lookup is faster than a call. */
const LEVELS = Uint8Array.from({ length: 256 + 8 }, (_, sum) => clampValue((sum - 4) >> 3, 0, 31))

function parseColor(hexColor: string): Color {
  const value = Number.parseInt(hexColor.slice(1), 16)
  return [value >> 16, (value >> 8) & 0xff, value & 0xff]
}

/** Returns an opaque RGBA pixel as a little-endian integer. */
function packColor([red, green, blue]: Color): number {
  return (0xff << 24) | (blue << 16) | (green << 8) | red
}

function ditherPixels(pixels: Int32Array, width: number, flatPalette: Color[]): DitheredImage {
  const [firstFlatPixel, secondFlatPixel] = flatPalette.map(packColor)
  const pixelCount = pixels.length
  const keys = new Uint16Array(pixelCount)
  const histogram = new Int32Array(BIN_COUNT)
  for (let y = 0, offset = 0; offset < pixelCount; y++) {
    for (let x = 0; x < width; x++, offset++) {
      const pixel = pixels[offset] ?? 0
      if (pixel === firstFlatPixel) {
        keys[offset] = BIN_COUNT
      } else if (pixel === secondFlatPixel) {
        keys[offset] = BIN_COUNT + 1
      } else {
        const threshold = DITHER_THRESHOLDS[(y & 3) * 4 + (x & 3)] ?? 0
        const red = LEVELS[(pixel & 0xff) + threshold] ?? 0
        const green = LEVELS[((pixel >> 8) & 0xff) + threshold] ?? 0
        const blue = LEVELS[((pixel >> 16) & 0xff) + threshold] ?? 0
        const key = (red << 10) | (green << 5) | blue
        keys[offset] = key
        histogram[key] = (histogram[key] ?? 0) + 1
      }
    }
  }
  return { keys, histogram }
}

function listBins(histogram: Int32Array): Bin[] {
  const bins: Bin[] = []
  histogram.forEach((pixelCount, key) => {
    if (pixelCount === 0) return
    const color: Color = [(key >> 10) * 8 + 4, ((key >> 5) & 31) * 8 + 4, (key & 31) * 8 + 4]
    bins.push({ key, color, weight: Math.sqrt(pixelCount) })
  })
  return bins
}

function createCluster(bins: Bin[]): Cluster {
  const cluster: Cluster = { bins, mean: [0, 0, 0], splitChannel: 0, squaredError: 0 }
  for (const channel of CHANNELS) {
    let totalWeight = 0
    let sum = 0
    let squareSum = 0
    for (const { color, weight } of bins) {
      const value = color[channel]
      totalWeight += weight
      sum += value * weight
      squareSum += value * value * weight
    }
    const mean = sum / totalWeight
    const squaredError = squareSum - sum * mean
    cluster.mean[channel] = mean
    if (squaredError > cluster.squaredError) {
      cluster.splitChannel = channel
      cluster.squaredError = squaredError
    }
  }
  return cluster
}

/** Repeatedly splits the cluster with the largest error at its mean. */
function clusterBins(bins: Bin[], maxClusterCount: number): Cluster[] {
  if (bins.length === 0) return []
  const clusters = [createCluster(bins)]
  while (clusters.length < Math.min(maxClusterCount, bins.length)) {
    const worstCluster = clusters.reduce((worst, cluster) =>
      cluster.squaredError > worst.squaredError ? cluster : worst
    )
    const { mean, splitChannel } = worstCluster
    const isBelowMean = (bin: Bin): boolean => bin.color[splitChannel] < mean[splitChannel]
    clusters.splice(
      clusters.indexOf(worstCluster),
      1,
      createCluster(worstCluster.bins.filter(isBelowMean)),
      createCluster(worstCluster.bins.filter(bin => !isBelowMean(bin)))
    )
  }
  return clusters
}

/**
 * Reduces opaque RGBA `pixels` to a palette, with ordered dithering. It replaces gifenc's quantizer,
 * which has no dithering, and whose time is quadratic in the number of bins.
 */
export function createIndexedImage(
  pixels: Int32Array,
  width: number,
  { maxColorCount, flatColors }: PaletteOptions
): IndexedImage {
  const palette = flatColors.map(parseColor)
  const { keys, histogram } = ditherPixels(pixels, width, palette)
  const indexesByKey = new Uint8Array(BIN_COUNT + flatColors.length)
  indexesByKey.set([0, 1], BIN_COUNT)
  for (const { bins, mean } of clusterBins(listBins(histogram), maxColorCount - palette.length)) {
    for (const { key } of bins) indexesByKey[key] = palette.length
    palette.push([Math.round(mean[0]), Math.round(mean[1]), Math.round(mean[2])])
  }
  const indexes = new Uint8Array(keys.length)
  for (let offset = keys.length - 1; offset >= 0; offset--) {
    indexes[offset] = indexesByKey[keys[offset] ?? 0] ?? 0
  }
  return { palette, indexes }
}
