import { clampValue, getCenterSquare, type Point, type Size } from '@/domain/geometry'

import { createSeededRandom, getCyclicItem } from './seeded-random'

/** The side of the frame's center square, in the scene units that every draw function uses. */
export const SCENE_SIZE = 1000
/** The distance from the head's origin to each eye, in head units. */
export const EYE_OFFSET = 95

const EXPRESSIONS = ['smile', 'meow', 'tongue', 'smile', 'curious'] as const
const BACKDROPS = ['window', 'bunting', 'shelf', 'night'] as const
const SEATS = ['cushion', 'rug', 'box', 'rug', 'basket', 'cushion', 'rug'] as const

export interface KittenPose {
  /** 0 is a small kitten and 1 is an adult. */
  growth: number
  coat: 'ginger' | 'gray'
  expression: (typeof EXPRESSIONS)[number]
  backdrop: (typeof BACKDROPS)[number]
  seat: (typeof SEATS)[number]
  paletteIndex: number
  /** The midpoint of the eyes, in scene units. */
  headOrigin: Point
  /** Scene units per head unit. */
  headScale: number
  /** Clockwise. */
  headTiltDegrees: number
  /** 1 puts the tail on the right; -1 mirrors the body and the room. */
  tailDirection: 1 | -1
}

/** Returns `kittenValue` at growth 0 and `adultValue` at growth 1, linearly. */
export function interpolateGrowth(
  pose: Pick<KittenPose, 'growth'>,
  kittenValue: number,
  adultValue: number
): number {
  return kittenValue + (adultValue - kittenValue) * pose.growth
}

/**
 * Consecutive values of `seed` give different scenes. `growth` is clamped to 0–1. The coat is
 * always ginger, so that a series of poses shows one cat; override `coat` for another cat.
 */
export function createKittenPose(seed: number, growth: number): KittenPose {
  const getRandomValue = createSeededRandom(seed)
  const clampedGrowth = clampValue(growth, 0, 1)
  return {
    growth: clampedGrowth,
    coat: 'ginger',
    expression: getCyclicItem(EXPRESSIONS, seed),
    backdrop: getCyclicItem(BACKDROPS, seed),
    seat: getCyclicItem(SEATS, seed),
    paletteIndex: seed,
    headOrigin: { x: getRandomValue(494, 506), y: getRandomValue(416, 424) },
    headScale: interpolateGrowth({ growth: clampedGrowth }, 0.86, 1),
    headTiltDegrees: getRandomValue(-7, 7),
    tailDirection: getRandomValue(0, 1) < 0.5 ? 1 : -1,
  }
}

/** Returns the centers of the left and right eyes, in pixels of a frame of `size`. */
export function getKittenEyePoints(size: Size, pose: KittenPose): [Point, Point] {
  const square = getCenterSquare(size)
  const pixelsPerUnit = square.width / SCENE_SIZE
  const tiltRadians = (pose.headTiltDegrees * Math.PI) / 180
  const getEyePoint = (offset: number): Point => ({
    x: square.x + (pose.headOrigin.x + offset * Math.cos(tiltRadians)) * pixelsPerUnit,
    y: square.y + (pose.headOrigin.y + offset * Math.sin(tiltRadians)) * pixelsPerUnit,
  })
  const eyeOffset = EYE_OFFSET * pose.headScale
  return [getEyePoint(-eyeOffset), getEyePoint(eyeOffset)]
}
