import type { PressableProps } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'

/** Keep both stable with `useCallback`, so that unchanged rows do not render again. */
export interface PhotoPressHandlers {
  onPress: (photo: Photo) => void
  /** Starts a selection with the photo. */
  onLongPress?: (photo: Photo) => void
}

type PressProps = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>

export function getPhotoPressProps(photo: Photo, handlers: PhotoPressHandlers): PressProps {
  const { onPress, onLongPress } = handlers
  if (!onLongPress) return { onPress: () => onPress(photo) }
  return {
    onPress: () => onPress(photo),
    onLongPress: () => onLongPress(photo),
    accessibilityActions: [{ name: 'longpress', label: strings.timeline.select }],
    onAccessibilityAction: () => onLongPress(photo),
  }
}
