import { useState, type JSX } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import type { DatePickerProps } from '@/services/pickers'
import { useTheme } from '@/theme/ThemeProvider'
import { sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Button } from './Button'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { ScalingPressable } from './ScalingPressable'
import { SheetSwipeBlocker } from './SheetSwipeBlocker'

interface DateFieldProps extends FieldProps {
  mode: DatePickerProps['mode']
  icon: IconName
  value: Date | null
  /** `value` as the user reads it. */
  valueText: string | null
  onChange: (date: Date) => void
  onClear?: () => void
}

/** A field that opens the platform's picker. A date is limited to the present and the past. */
export function DateField({
  mode,
  icon,
  value,
  valueText,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): JSX.Element {
  const { clock, datePicker } = useServices()
  const theme = useTheme()
  const [openedAt, setOpenedAt] = useState<Date | null>(null)
  const text = valueText ?? strings.common.chooseDate

  function togglePicker(): void {
    Keyboard.dismiss()
    setOpenedAt(openedAt ? null : clock.getCurrentTime())
  }

  function confirmDate(shownDate: Date): void {
    // An inline picker reports nothing when its initial date is the one that the user means.
    if (value === null) onChange(shownDate)
    setOpenedAt(null)
  }

  return (
    <View style={styles.container}>
      <FieldFrame {...fieldProps} isActive={openedAt !== null}>
        <ScalingPressable
          aria-label={`${fieldProps.label}, ${text}`}
          aria-expanded={openedAt !== null}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name={icon} size={22} color="onSurfaceVariant" />
          <AppText color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
            {text}
          </AppText>
          {!(value && onClear) && <Icon name="chevron-down" color="onSurfaceVariant" />}
        </ScalingPressable>
        {value && onClear && (
          <IconButton icon="close" label={strings.common.clearDate} onPress={onClear} />
        )}
      </FieldFrame>
      {openedAt && (
        <SheetSwipeBlocker>
          <datePicker.Picker
            mode={mode}
            value={value ?? openedAt}
            maximumDate={mode === 'time' ? undefined : openedAt}
            accessibilityLabel={mode === 'time' ? fieldProps.label : strings.common.chooseDate}
            colorScheme={theme.colorScheme}
            accentColor={theme.link}
            onChange={onChange}
            onClose={() => setOpenedAt(null)}
          />
        </SheetSwipeBlocker>
      )}
      {openedAt && datePicker.isInline && (
        <Button variant="text" label={strings.common.done} onPress={() => confirmDate(openedAt)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  value: { flex: 1 },
})
