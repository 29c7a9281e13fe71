import type { JSX, ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

import type { Size } from '@/domain/geometry'
import { VIDEO_SIZES, type VideoShape } from '@/domain/video-timeline'

import { MeasuredView } from '../ui/MeasuredView'

interface VideoStageProps {
  shape: VideoShape
  children: (size: Size) => ReactNode
}

function fitVideo(shape: VideoShape, area: Size): Size {
  const { width, height } = VIDEO_SIZES[shape]
  const scale = Math.min(area.width / width, area.height / height)
  return {
    width: PixelRatio.roundToNearestPixel(Math.floor(width * scale)),
    height: PixelRatio.roundToNearestPixel(Math.floor(height * scale)),
  }
}

/** Takes the remaining space, and centers in it the largest frame of `shape`. */
export function VideoStage({ shape, children }: VideoStageProps): JSX.Element {
  return (
    <MeasuredView>
      {area => <View style={styles.stage}>{children(fitVideo(shape, area))}</View>}
    </MeasuredView>
  )
}

const styles = StyleSheet.create({
  // The frame follows the measured area, so it must not take part in that area's layout.
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
})
