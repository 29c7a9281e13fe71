import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import type { AlignmentDraft } from './use-alignment-draft'
import { AppText } from '../ui/AppText'
import { Chip } from '../ui/Chip'

interface AlignmentPanelProps {
  draft: AlignmentDraft
  preview: ReactNode
  /** Fixed, because a hint that wrapped differently would move the photo between two taps. */
  height: number
}

/** The preview of the print, beside the next step and the scale option. */
export function AlignmentPanel({ draft, preview, height }: AlignmentPanelProps): JSX.Element {
  const { title, message } = strings.alignment.hints[draft.status]
  return (
    <View style={[styles.panel, { height }]}>
      {preview}
      <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
        <View accessible aria-live="polite" style={styles.hint}>
          <AppText
            variant="bodyStrong"
            color={draft.status === 'tooClose' ? 'error' : 'onSurface'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
        <Chip
          label={strings.alignment.matchScale}
          isChecked={draft.isScaleMatched}
          onPress={draft.toggleScaleMatching}
        />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg + 4,
    paddingRight: spacing.md,
  },
  details: { flex: 1, alignSelf: 'stretch' },
  detailsContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  hint: { minHeight: 64 },
})
