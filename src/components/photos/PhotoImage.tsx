import { Image } from 'expo-image'
import { useEffect, useEffectEvent, type JSX } from 'react'
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useRendition } from '@/hooks/use-rendition'
import { strings } from '@/i18n/strings'
import { DISPLAY_SIZE, type RenditionSize } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'
import { typography } from '@/theme/tokens'

import { Icon } from '../ui/Icon'

/** A frame that is wider than high keeps the face, which sits above the square's center. */
const FACE_POSITION = { top: '23%', left: '50%' } as const

interface PhotoImageProps {
  photo: Photo
  size: RenditionSize
  fadeMs?: number
  /** `none` frees the decoded image on unmount. */
  cachePolicy?: 'memory' | 'none'
  style?: StyleProp<ViewStyle>
  /** Called when the image is on screen. */
  onDisplay?: () => void
  /** Called instead of `onDisplay` when the file is missing or damaged. */
  onUnreadable?: () => void
}

/** Fills its frame with a photo's rendition, or says that the file is missing. */
export function PhotoImage(props: PhotoImageProps): JSX.Element {
  const { photo, size, fadeMs = 0, cachePolicy = 'memory', style, onDisplay, onUnreadable } = props
  const { rendition, reload } = useRendition(photo, size)
  const reportUnreadable = useEffectEvent(() => onUnreadable?.())

  useEffect(() => {
    if (rendition.status === 'unreadable') reportUnreadable()
  }, [rendition.status])

  return (
    <View style={[styles.frame, style]}>
      {rendition.status === 'ready' && (
        <Image
          // A reload can return the same URI, which a mounted view would not load again.
          key={rendition.reloadCount}
          source={{ uri: rendition.imageUri }}
          recyclingKey={photo.id}
          cachePolicy={cachePolicy}
          contentFit="cover"
          contentPosition={FACE_POSITION}
          transition={fadeMs}
          accessibilityLabel=""
          onDisplay={onDisplay}
          onError={reload}
          style={StyleSheet.absoluteFill}
        />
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
  missing: { ...typography.detail, color: paperColors.ink },
})
