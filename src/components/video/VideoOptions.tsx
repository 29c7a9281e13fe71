import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { VIDEO_SECONDS_OPTIONS, VIDEO_SHAPES, VIDEO_STYLES } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { setViewPreferences } from '@/store/settings-actions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import type { VideoDraft } from './use-video-draft'
import { AppText } from '../ui/AppText'
import { SegmentedControl } from '../ui/SegmentedControl'

const LABEL_WIDTH = 62
/** A control moves below its label when its segments would be narrower than this. */
const MIN_SEGMENT_WIDTH = 68

interface OptionRowProps<T> {
  label: string
  values: readonly T[]
  formatValue: (value: T) => string
  value: T
  onChange: (value: T) => void
}

function OptionRow<T>({ values, formatValue, ...controlProps }: OptionRowProps<T>): JSX.Element {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE)
  const options = values.map(value => ({ value, label: formatValue(value) }))
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="detail"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {controlProps.label}
      </AppText>
      <View style={[styles.control, { flexBasis: values.length * MIN_SEGMENT_WIDTH }]}>
        <SegmentedControl {...controlProps} options={options} />
      </View>
    </View>
  )
}

export function VideoOptions({ draft }: { draft: VideoDraft }): JSX.Element {
  const context = useAppContext()
  const settings = useAppState(state => state.settings)
  return (
    <View style={styles.options}>
      <OptionRow
        label={strings.video.style.label}
        values={VIDEO_STYLES}
        formatValue={style => strings.video.style[style]}
        value={settings.videoStyle}
        onChange={videoStyle => setViewPreferences(context, { videoStyle })}
      />
      <OptionRow
        label={strings.video.shape.label}
        values={VIDEO_SHAPES}
        formatValue={shape => strings.video.shape[shape]}
        value={settings.videoShape}
        onChange={videoShape => setViewPreferences(context, { videoShape })}
      />
      <OptionRow
        label={strings.video.length}
        values={VIDEO_SECONDS_OPTIONS}
        formatValue={strings.playback.formatSeconds}
        value={settings.videoSeconds}
        onChange={videoSeconds => setViewPreferences(context, { videoSeconds })}
      />
      <OptionRow
        label={strings.video.photos.label}
        values={draft.filters}
        formatValue={filter => strings.video.photos[filter]}
        value={draft.filter}
        onChange={draft.changeFilter}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  control: { flexGrow: 1, flexShrink: 1 },
})
