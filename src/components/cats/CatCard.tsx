import { memo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayoutSize } from '@/hooks/use-layout-size'
import { useCatTimeline } from '@/hooks/use-records'
import { useTheme } from '@/theme/ThemeProvider'
import {
  MAX_BAR_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/theme/tokens'

import { CameraButton } from './CameraButton'
import { PrintFan } from './PrintFan'
import { useCatSummary } from './use-cat-summary'
import { AppText } from '../ui/AppText'
import { ScalingPressable } from '../ui/ScalingPressable'

const BACKDROP_COLORS = ['primaryContainer', 'warningContainer'] as const

interface CatCardProps {
  catId: string
  /** Neighboring cards alternate their colors. */
  index: number
  width: number
  onPress: (catId: string) => void
  onPressCamera: (catId: string) => void
}

export const CatCard = memo(function CatCard(props: CatCardProps): JSX.Element {
  const { catId, index, width, onPress, onPressCamera } = props
  const theme = useTheme()
  const timeline = useCatTimeline(catId)
  const { isDue, dayCaption, detail, accessibilityLabel } = useCatSummary(timeline)
  const button = useLayoutSize()
  const buttonWidth = button.isMeasured ? button.size.width : sizes.touchTarget
  const backdropColor = theme[BACKDROP_COLORS[index % BACKDROP_COLORS.length] ?? 'surface']
  return (
    <View>
      <ScalingPressable
        aria-label={accessibilityLabel}
        onPress={() => onPress(catId)}
        style={[styles.card, { backgroundColor: theme.surface }]}
      >
        <View style={[styles.backdrop, { backgroundColor: backdropColor }]}>
          <PrintFan timeline={timeline} width={width} />
        </View>
        <View style={[styles.footer, { marginRight: buttonWidth + spacing.sm }]}>
          <View style={styles.titleLine}>
            <AppText
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              style={styles.name}
            >
              {timeline.cat.name}
            </AppText>
            {dayCaption !== null && (
              <View style={[styles.badge, { backgroundColor: theme.primaryContainer }]}>
                <AppText
                  variant="detailStrong"
                  color="link"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {dayCaption}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
      </ScalingPressable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View onLayout={button.onLayout} style={styles.camera}>
        <CameraButton
          catName={timeline.cat.name}
          isDue={isDue}
          onPress={() => onPressCamera(catId)}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.card },
  backdrop: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  footer: { gap: 2, padding: spacing.md, paddingLeft: spacing.lg },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  badge: { paddingHorizontal: spacing.md - 2, paddingVertical: 3, borderRadius: radii.pill },
  camera: { position: 'absolute', right: spacing.md, bottom: spacing.lg - 1 },
})
