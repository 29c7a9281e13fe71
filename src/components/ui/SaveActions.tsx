import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { Button, type ButtonProps } from './Button'

interface SaveActionsProps extends Pick<ButtonProps, 'isBusy' | 'isDisabled'> {
  saveLabel?: string
  onSave: () => void
  onCancel: () => void
  /** Replaces Cancel. */
  onDelete?: () => void
}

/** A form's buttons in one row, which leaves its fields the space above the keyboard. */
export function SaveActions(props: SaveActionsProps): JSX.Element {
  const { saveLabel = strings.common.save, onSave, onCancel, onDelete, ...saveProps } = props
  return (
    <View style={styles.row}>
      <Button
        variant={onDelete ? 'destructiveSecondary' : 'secondary'}
        label={onDelete ? strings.common.delete : strings.common.cancel}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onDelete ?? onCancel}
        style={styles.secondary}
      />
      <Button
        label={saveLabel}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onSave}
        style={styles.save}
        {...saveProps}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  secondary: { flexGrow: 1 },
  save: { flexGrow: 4, flexShrink: 1 },
})
