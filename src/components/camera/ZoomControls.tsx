import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens'

import type { CameraZoom } from './use-camera-zoom'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

/** The scale change of one step of a screen reader. */
const ACCESSIBILITY_STEP = 1.5
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: strings.common.accessibilityActions.zoomIn },
  { name: 'decrement', label: strings.common.accessibilityActions.zoomOut },
]

/** Covers the viewfinder with the pinch gesture, and shows the button that zooms out. */
export function ZoomControls({ zoom }: { zoom: CameraZoom }): JSX.Element {
  const zoomStrings = strings.camera.zoom
  const status = zoom.isInitial ? zoomStrings.inherited : zoomStrings.changed
  // The camera takes its zoom as a prop, so the gesture has no work for the UI thread.
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom.applyPinch(scaleChange))
  return (
    <>
      <GestureDetector gesture={pinch}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={zoomStrings.label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(zoom.value * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            zoom.applyPinch(
              actionName === 'increment' ? ACCESSIBILITY_STEP : 1 / ACCESSIBILITY_STEP
            )
          }
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {zoom.value > 0 && (
        <ScalingPressable
          aria-label={zoomStrings.formatReset(status)}
          onPress={zoom.reset}
          style={styles.resetButton}
        >
          <View style={styles.pill}>
            <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {status}
            </AppText>
            <Icon name="close" size={16} />
          </View>
        </ScalingPressable>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  resetButton: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
})
