import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Bounds } from '@/domain/room-bounds'
import { createRectShape, createStampShape } from '@/domain/room-shapes'
import type { Shape, StampType } from '@/domain/schemas'
import { spacing } from '@/theme/tokens'

import { RoomImage } from './RoomImage'
import { RoomPaper } from './RoomPaper'

const SIDE = 240

function createStamp(stampType: StampType, bounds: Bounds): Shape {
  return { ...createStampShape(stampType, stampType, []), ...bounds }
}

const SHAPES = [
  createRectShape('walls', { x: 90, y: 100, w: 820, h: 800 }),
  createStamp('window', { x: 220, y: 70, w: 360, h: 60 }),
  createStamp('plant', { x: 700, y: 140, w: 170, h: 170 }),
  createStamp('sofa', { x: 170, y: 290, w: 460, h: 200 }),
  createStamp('table', { x: 270, y: 570, w: 260, h: 190 }),
  createStamp('door', { x: 660, y: 720, w: 180, h: 180 }),
]
const ROOM = { id: 'illustration', shapes: SHAPES, updatedAt: '' }
const PAW_POINT = { x: 490, y: 420 }

/** The illustration of the empty Map tab. */
export function RoomIllustration(): JSX.Element {
  return (
    <View style={styles.tilt}>
      <RoomPaper side={SIDE}>
        <RoomImage room={ROOM} side={SIDE} pawPoint={PAW_POINT} />
      </RoomPaper>
    </View>
  )
}

const styles = StyleSheet.create({
  tilt: { marginVertical: spacing.sm, transform: [{ rotate: '-3deg' }] },
})
