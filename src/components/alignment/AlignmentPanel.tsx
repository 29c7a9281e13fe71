import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import type { AlignmentDraft } from './use-alignment-draft'
import { AppText } from '../ui/AppText'
import { Chip } from '../ui/Chip'
import { useAnnouncement } from '../ui/use-announcement'

const MESSAGE_LINE_COUNT = 3
/** Reserves the tallest hint's height, because a change would move the photo between two taps. */
const BLANK_HINT = Array.from({ length: MESSAGE_LINE_COUNT + 1 }, () => '\u00A0').join('\n')
const FITTED_TEXT = { adjustsFontSizeToFit: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

interface AlignmentPanelProps {
  draft: AlignmentDraft
  preview: ReactNode
}

/** The preview of the print, beside the next step and the scale option. */
export function AlignmentPanel({ draft, preview }: AlignmentPanelProps): JSX.Element {
  const { title, message } = strings.alignment.hints[draft.status]
  const titleColor = draft.status === 'tooClose' ? 'error' : 'onSurface'
  useAnnouncement(`${title} ${message}`)
  return (
    <View style={styles.panel}>
      {preview}
      <View style={styles.details}>
        <View style={styles.hintFrame}>
          <AppText aria-hidden variant="detail" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {BLANK_HINT}
          </AppText>
          <View accessible style={[StyleSheet.absoluteFill, styles.hint]}>
            <AppText variant="bodyStrong" color={titleColor} numberOfLines={1} {...FITTED_TEXT}>
              {title}
            </AppText>
            <AppText
              variant="detail"
              color="onSurfaceVariant"
              numberOfLines={MESSAGE_LINE_COUNT}
              {...FITTED_TEXT}
            >
              {message}
            </AppText>
          </View>
        </View>
        <Chip
          label={strings.alignment.matchScale}
          isChecked={draft.isScaleMatched}
          onPress={draft.toggleScaleMatching}
        />
      </View>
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
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  details: { flex: 1 },
  hintFrame: { paddingBottom: spacing.sm },
  hint: { justifyContent: 'center' },
})
