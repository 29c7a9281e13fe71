import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'

import mascotImage from '../../../assets/mascot.png'
import { PhotoImage } from '../photos/PhotoImage'

/** Fills its parent with the cat's photo, or with the mascot until there is one. */
export function CatPortrait({ photo }: { photo?: Photo }): JSX.Element {
  if (photo) return <PhotoImage photo={photo} size={DISPLAY_SIZE} style={StyleSheet.absoluteFill} />
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <Image
        source={mascotImage}
        contentFit="contain"
        accessibilityLabel=""
        style={styles.mascot}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: paperColors.photoPlaceholder,
  },
  mascot: { width: '70%', height: '70%' },
})
