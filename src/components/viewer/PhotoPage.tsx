import { memo, type JSX } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import type { Photo } from '@/domain/schemas'
import { motion } from '@/theme/tokens'

import { PhotoPrint } from '../photos/PhotoPrint'

interface PhotoPageProps {
  photo: Photo
  dayOneDate: string
  index: number
  /** The fractional index of the page at the center. */
  position: SharedValue<number>
  pageWidth: number
  printWidth: number
}

/** Offset from the center, because native floats lose whole pixels at 10,000 page widths. */
export const PhotoPage = memo(function PhotoPage(props: PhotoPageProps): JSX.Element {
  const { photo, dayOneDate, index, position, pageWidth, printWidth } = props
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }))
  return (
    <Animated.View testID="photo-page" style={[StyleSheet.absoluteFill, styles.page, offsetStyle]}>
      <PhotoPrint
        photo={photo}
        dayOneDate={dayOneDate}
        width={printWidth}
        fadeMs={motion.pressMs}
      />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  page: { pointerEvents: 'none' },
})
