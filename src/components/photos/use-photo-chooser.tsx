import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { MAX_HEADING_FONT_SCALE, spacing } from '@/theme/tokens'

import { PhotoGrid } from './PhotoGrid'
import { AppText } from '../ui/AppText'

interface PhotoChoice {
  title: string
  /** Oldest first. */
  photos: readonly Photo[]
  dayOneDate: string
  currentPhotoId: string
}

/** Returns a function that shows photos in a sheet, and resolves with the one that is tapped. */
export function usePhotoChooser(): (choice: PhotoChoice) => Promise<Photo | undefined> {
  const { showSheet } = useOverlays()
  return choice =>
    showSheet<Photo>(close => <PhotoChooser {...choice} close={close} />, { isSwipeable: false })
}

function PhotoChooser(props: PhotoChoice & { close: CloseSheet<Photo> }): JSX.Element {
  const { title, photos, dayOneDate, currentPhotoId, close } = props
  return (
    <View style={{ height: useWindowDimensions().height * 0.72 }}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <PhotoGrid
        photos={photos}
        dayOneDate={dayOneDate}
        selectedIds={new Set([currentPhotoId])}
        initialPhotoId={currentPhotoId}
        onPress={close}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  title: { padding: spacing.lg, paddingBottom: spacing.sm },
})
