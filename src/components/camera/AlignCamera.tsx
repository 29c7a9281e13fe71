import { useIsFocused, useNavigationState } from '@react-navigation/native'
import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getOverlayPhoto } from '@/domain/library'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import { setViewPreferences } from '@/store/settings-actions'
import { spacing } from '@/theme/tokens'

import { CameraHeader } from './CameraHeader'
import { OverlayControls } from './OverlayControls'
import { OverlayHint } from './OverlayHint'
import { ShutterRow } from './ShutterRow'
import { useCameraSession } from './use-camera-session'
import { useCameraZoom } from './use-camera-zoom'
import { usePhotoCapture } from './use-photo-capture'
import { Viewfinder } from './Viewfinder'
import { ZoomControls } from './ZoomControls'
import { ErrorState } from '../ui/ErrorState'
import { IconButton } from '../ui/IconButton'

interface AlignCameraProps {
  catId: string
  /** The photo that the capture replaces. */
  retakenPhotoId: string | undefined
}

export function AlignCamera({ catId, retakenPhotoId }: AlignCameraProps): JSX.Element {
  const context = useAppContext()
  const { camera } = context.services
  // Fixed at mount, so that the new photo does not become the overlay while the screen closes.
  const [overlayPhoto] = useState(() =>
    getOverlayPhoto(context.store.getState().library, catId, retakenPhotoId)
  )
  const [opacity, setOpacity] = useState(useAppState(state => state.settings.overlayOpacity))
  const [isOverlayHidden, setIsOverlayHidden] = useState(false)
  const [isTorchRequested, setIsTorchRequested] = useState(false)
  const isFocused = useIsFocused()
  // A pressed reminder can open one cat's camera above another's.
  const coversOtherCamera = useNavigationState(
    ({ routes }) => routes.filter(route => route.name === 'Camera').length > 1
  )
  const session = useCameraSession({ isFocused, coversOtherCamera })
  const zoom = useCameraZoom(session.facing, overlayPhoto?.cameraZoom ?? 0)
  const stage = useLayoutSize()
  const controls = useLayoutSize()
  const isBackCamera = session.facing === 'back'
  const isTorchOn = isTorchRequested && isBackCamera

  const { cameraRef, capturePhoto, isCapturing } = usePhotoCapture(
    { catId, cameraZoom: isBackCamera ? zoom.value : 0, retakenPhotoId },
    () => session.restart(session.facing)
  )

  if (session.status === 'failed') {
    const onRetry = (): void => session.restart('back')
    return (
      <>
        <CameraHeader catId={catId} />
        <ErrorState icon="camera-off-outline" {...strings.camera.failed} onRetry={onRetry} />
      </>
    )
  }

  const controlsHeight = controls.isMeasured ? controls.size.height : 0
  const size = Math.floor(Math.min(stage.size.width, stage.size.height - controlsHeight))
  const torchButton = (
    <IconButton
      variant={isTorchOn ? 'primary' : 'plain'}
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      label={isTorchOn ? strings.camera.turnTorchOff : strings.camera.turnTorchOn}
      onPress={() => setIsTorchRequested(!isTorchOn)}
    />
  )
  return (
    <>
      <CameraHeader catId={catId} trailing={isBackCamera && torchButton} />
      <View onLayout={stage.onLayout} style={styles.stage}>
        <View>
          <Viewfinder
            size={size}
            overlayPhoto={overlayPhoto}
            overlayOpacity={isOverlayHidden ? 0 : opacity}
            isMirrored={!isBackCamera}
          >
            {session.status !== 'stopping' && (
              <camera.Preview
                ref={cameraRef}
                facing={session.facing}
                size={size}
                zoom={zoom.value}
                isTorchOn={isTorchOn}
                onReady={session.onReady}
                onError={session.onError}
              />
            )}
          </Viewfinder>
          <ZoomControls zoom={zoom} />
        </View>
        <View onLayout={controls.onLayout} style={styles.controls}>
          <OverlayHint catId={catId} overlayPhoto={overlayPhoto} />
          {overlayPhoto && (
            <OverlayControls
              opacity={opacity}
              isHidden={isOverlayHidden}
              onToggle={() => setIsOverlayHidden(!isOverlayHidden)}
              onChange={value => {
                setOpacity(value)
                setIsOverlayHidden(false)
              }}
              onChangeEnd={overlayOpacity => setViewPreferences(context, { overlayOpacity })}
            />
          )}
        </View>
      </View>
      <ShutterRow
        isReady={session.status === 'ready'}
        isCapturing={isCapturing}
        onCapture={capturePhoto}
        onSwitchFacing={() => session.restart(isBackCamera ? 'front' : 'back')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
})
