import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

import type { AlignmentDraft } from './use-alignment-draft'
import { ActionBar } from '../ui/ActionBar'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'

interface AlignmentActionsProps {
  draft: AlignmentDraft
  hasNextPhoto: boolean
  isLocked: boolean
  isSaving: boolean
  onSave: () => void
}

function getSaveLabel({ status }: AlignmentDraft, hasNextPhoto: boolean): string {
  if (status === 'cleared') return strings.alignment.remove
  if (status === 'rejected') return strings.alignment.keep
  return hasNextPhoto ? strings.alignment.saveAndNext : strings.common.save
}

export function AlignmentActions(props: AlignmentActionsProps): JSX.Element {
  const { draft, hasNextPhoto, isLocked, isSaving, onSave } = props
  return (
    <ActionBar direction="row">
      <IconButton
        icon="rotate-right"
        label={strings.alignment.rotate}
        variant="tonal"
        size={sizes.control}
        onPress={draft.rotateClockwise}
      />
      <Button
        variant="secondary"
        label={strings.alignment.reset}
        maxFontScale={MAX_BAR_FONT_SCALE}
        isDisabled={draft.eyePoints.length === 0}
        onPress={() => draft.setEyePoints([])}
      />
      <Button
        label={getSaveLabel(draft, hasNextPhoto)}
        maxFontScale={MAX_BAR_FONT_SCALE}
        isDisabled={isLocked || !draft.canSave}
        isBusy={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  save: { flex: 1, paddingHorizontal: spacing.xs },
})
