import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { EYE_TARGETS } from '@/domain/geometry'
import type { Photo } from '@/domain/schemas'
import { strings } from '@/i18n/strings'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'
import { paperColors } from '@/theme/colors'
import { radii } from '@/theme/tokens'

import { PhotoImage } from '../photos/PhotoImage'

const EYE_GUIDE_FRACTION = 0.075

interface ViewfinderProps {
  size: number
  overlayPhoto: Photo | undefined
  overlayOpacity: number
  /** The front camera's preview is mirrored and its photos are not, so the overlay must flip. */
  isMirrored: boolean
  /** The live preview. */
  children: ReactNode
}

export function Viewfinder(props: ViewfinderProps): JSX.Element {
  const { size, overlayPhoto, overlayOpacity, isMirrored, children } = props
  const guideSize = size * EYE_GUIDE_FRACTION
  const overlay = { opacity: overlayOpacity, transform: [{ scaleX: isMirrored ? -1 : 1 }] }
  return (
    <View style={[styles.viewfinder, { width: size, height: size }]}>
      {children}
      {overlayPhoto && overlayOpacity > 0 && (
        <View
          accessible
          role="img"
          aria-label={strings.camera.overlay}
          style={[StyleSheet.absoluteFill, overlay]}
        >
          <PhotoImage
            photo={overlayPhoto}
            size={DISPLAY_SIZE}
            hasFiller={false}
            style={styles.overlayImage}
          />
        </View>
      )}
      {EYE_TARGETS.map(({ x, y }) => (
        <View
          key={x}
          style={[
            styles.eyeGuide,
            { width: guideSize, height: guideSize },
            { left: x * size - guideSize / 2, top: y * size - guideSize / 2 },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', backgroundColor: 'black' },
  overlayImage: { flex: 1, backgroundColor: 'transparent' },
  eyeGuide: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: paperColors.white,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.6)',
  },
})
