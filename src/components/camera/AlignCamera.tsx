import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getOverlayPhoto } from '@/domain/library'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { CameraFacing } from '@/services/camera'
import { updateSettings } from '@/store/settings-actions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'
import { ignoreError } from '@/utils/async'

import { OverlayControls } from './OverlayControls'
import { ShutterRow } from './ShutterRow'
import { usePhotoCapture } from './use-photo-capture'
import { Viewfinder } from './Viewfinder'
import { AppText } from '../ui/AppText'
import { ErrorState } from '../ui/ErrorState'

/** The height of the hint and the overlay controls under the viewfinder. */
const CONTROLS_HEIGHT = 108

interface CameraSession {
  /** A new id remounts the preview, which reports readiness once for each mount. */
  id: number
  facing: CameraFacing
  status: 'starting' | 'ready' | 'failed'
}

export function AlignCamera({ catId }: { catId: string }): JSX.Element {
  const context = useAppContext()
  const { Preview } = context.services.camera
  const { cat, dayOneDate } = useCatTimeline(catId)
  // Fixed at mount, so that the new photo does not become the overlay while the screen closes.
  const [overlayPhoto] = useState(() => getOverlayPhoto(context.store.getState().library, catId))
  const [opacity, setOpacity] = useState(useAppState(state => state.settings.overlayOpacity))
  const [isOverlayHidden, setIsOverlayHidden] = useState(false)
  const [session, setSession] = useState<CameraSession>({
    id: 0,
    facing: 'back',
    status: 'starting',
  })
  const stage = useLayoutSize()

  const startSession = (facing: CameraFacing): void =>
    setSession(({ id }) => ({ id: id + 1, facing, status: 'starting' }))
  const setStatus = (status: CameraSession['status']): void =>
    setSession(current => ({ ...current, status }))
  const { cameraRef, capturePhoto, isCapturing } = usePhotoCapture(catId, () =>
    startSession(session.facing)
  )

  if (session.status === 'failed') {
    const onRetry = (): void => startSession('back')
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
          <Preview
            key={session.id}
            ref={cameraRef}
            facing={session.facing}
            size={size}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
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
                updateSettings(context, { overlayOpacity }).catch(ignoreError)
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
        onSwitchFacing={() => startSession(session.facing === 'back' ? 'front' : 'back')}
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
