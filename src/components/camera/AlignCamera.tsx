import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getOverlayPhoto } from '@/domain/library'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { createErrorLogger } from '@/services/logger'
import { updateSettings } from '@/store/settings-actions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { OverlayControls } from './OverlayControls'
import { ShutterRow } from './ShutterRow'
import { useCameraSession } from './use-camera-session'
import { usePhotoCapture } from './use-photo-capture'
import { Viewfinder } from './Viewfinder'
import { AppText } from '../ui/AppText'
import { ErrorState } from '../ui/ErrorState'

/** The height of the hint and the overlay controls under the viewfinder. */
const CONTROLS_HEIGHT = 108

export function AlignCamera({ catId }: { catId: string }): JSX.Element {
  const context = useAppContext()
  const { camera, logger } = context.services
  const { cat, dayOneDate } = useCatTimeline(catId)
  // Fixed at mount, so that the new photo does not become the overlay while the screen closes.
  const [overlayPhoto] = useState(() => getOverlayPhoto(context.store.getState().library, catId))
  const [opacity, setOpacity] = useState(useAppState(state => state.settings.overlayOpacity))
  const [isOverlayHidden, setIsOverlayHidden] = useState(false)
  const session = useCameraSession()
  const stage = useLayoutSize()

  const { cameraRef, capturePhoto, isCapturing } = usePhotoCapture(catId, () =>
    session.restart(session.facing)
  )

  if (session.status === 'failed') {
    const onRetry = (): void => session.restart('back')
    return <ErrorState icon="camera-off-outline" {...strings.camera.failed} onRetry={onRetry} />
  }

  const size = Math.floor(Math.min(stage.size.width, stage.size.height - CONTROLS_HEIGHT))
  const hint = overlayPhoto
    ? strings.camera.formatOverlayHint(cat.name, formatPhotoDay(dayOneDate, overlayPhoto.takenAt))
    : strings.camera.formatFirstPhotoHint(cat.name)
  return (
    <>
      <View onLayout={stage.onLayout} style={styles.stage}>
        <Viewfinder
          size={size}
          overlayPhoto={overlayPhoto}
          overlayOpacity={isOverlayHidden ? 0 : opacity}
          isMirrored={session.facing === 'front'}
        >
          {session.status !== 'stopping' && (
            <camera.Preview
              ref={cameraRef}
              facing={session.facing}
              size={size}
              onReady={session.onReady}
              onError={session.onError}
            />
          )}
        </Viewfinder>
        <View style={styles.controls}>
          <AppText
            variant="detail"
            color="onSurfaceVariant"
            isCentered
            numberOfLines={overlayPhoto ? 2 : 4}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {hint}
          </AppText>
          {overlayPhoto && (
            <OverlayControls
              opacity={opacity}
              isHidden={isOverlayHidden}
              onToggle={() => setIsOverlayHidden(!isOverlayHidden)}
              onChange={value => {
                setOpacity(value)
                setIsOverlayHidden(false)
              }}
              onChangeEnd={overlayOpacity => {
                updateSettings(context, { overlayOpacity }).catch(
                  createErrorLogger(logger, 'saveOverlayOpacity')
                )
              }}
            />
          )}
        </View>
      </View>
      <ShutterRow
        latestPhoto={overlayPhoto}
        isReady={session.status === 'ready'}
        isCapturing={isCapturing}
        onCapture={capturePhoto}
        onSwitchFacing={() => session.restart(session.facing === 'back' ? 'front' : 'back')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    alignSelf: 'stretch',
    height: CONTROLS_HEIGHT,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
})
