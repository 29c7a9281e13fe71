import { Image, type ImageErrorEventData } from 'expo-image'
import { useEffect, useEffectEvent, type JSX } from 'react'
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native'

import { getPhotoPlacement } from '@/domain/photo-placement'
import type { Photo } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { useRendition } from '@/hooks/use-rendition'
import { strings } from '@/i18n/strings'
import { DISPLAY_SIZE, type RenditionSize } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'
import { typography } from '@/theme/tokens'

import { getBackdropStyle, getRectStyle } from './placement-styles'
import { Icon } from '../ui/Icon'

interface PhotoImageProps {
  photo: Photo
  size: RenditionSize
  fadeMs?: number
  /** `none` frees the decoded image on unmount. */
  cachePolicy?: 'memory' | 'none'
  /** False omits the blurred copy and the white edge of a photo that leaves a part uncovered. */
  hasFiller?: boolean
  style?: StyleProp<ViewStyle>
  /** Called when the image is on screen. */
  onDisplay?: () => void
  /** Called instead of `onDisplay` when the file is missing or damaged. */
  onUnreadable?: () => void
}

/** Fills a square or wider frame with a rotated and aligned photo, or says that it is missing. */
export function PhotoImage(props: PhotoImageProps): JSX.Element {
  const { photo, size, fadeMs = 0, cachePolicy = 'memory', hasFiller = true, style } = props
  const { onDisplay, onUnreadable } = props
  const { logger } = useServices()
  const { rendition, reload } = useRendition(photo, size)
  const { frame, rotationDegrees, filler } = getPhotoPlacement(photo)
  const reportUnreadable = useEffectEvent(() => onUnreadable?.())

  useEffect(() => {
    if (rendition.status === 'unreadable') reportUnreadable()
  }, [rendition.status])

  function handleError({ error }: ImageErrorEventData): void {
    logger.logError('displayPhoto', new Error(error))
    reload()
  }

  const imageProps = {
    recyclingKey: photo.id,
    cachePolicy,
    // Android does not downsample for `fill`, although the photo's view has its aspect ratio.
    contentFit: 'cover',
    transition: fadeMs,
    accessibilityLabel: '',
    // Otherwise iOS decodes at full size, and then scales on the main thread.
    enforceEarlyResizing: true,
  } as const
  return (
    <View style={[styles.frame, style]}>
      {rendition.status === 'ready' && (
        // A reload can return the same URI, which a mounted view would not load again.
        <View key={rendition.reloadCount} style={styles.square}>
          {hasFiller && filler && (
            <>
              <Image
                {...imageProps}
                testID="photo-backdrop"
                source={{ uri: rendition.imageUri }}
                blurRadius={1}
                style={getBackdropStyle(size, filler.backdropRotationDegrees)}
              />
              <View style={[getRectStyle(filler.edgeFrame, rotationDegrees), styles.edge]} />
            </>
          )}
          <Image
            {...imageProps}
            testID="photo-image"
            source={{ uri: rendition.imageUri }}
            onDisplay={onDisplay}
            onError={handleError}
            style={getRectStyle(frame, rotationDegrees)}
          />
        </View>
      )}
      {rendition.status === 'unreadable' && (
        <>
          <Icon name="image-broken-variant" size={32} color="error" />
          {size === DISPLAY_SIZE && (
            <Text style={styles.missing}>{strings.timeline.photoMissing}</Text>
          )}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: paperColors.photoPlaceholder,
  },
  // A wide frame keeps the face, which sits above the center. A margin is a fraction of the width.
  square: { position: 'absolute', top: '23%', marginTop: '-23%', width: '100%', aspectRatio: 1 },
  edge: { backgroundColor: paperColors.white },
  missing: { ...typography.detail, color: paperColors.ink },
})
