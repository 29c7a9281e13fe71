import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SimpleUnit } from '@/domain/weight'
import { WEIGHT_FIELD_UNITS, type WeightInput } from '@/domain/weight-input'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, sizes, spacing, typography } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { FieldFrame } from '../ui/FieldFrame'
import { FieldInput } from '../ui/FieldInput'
import { SegmentedControl } from '../ui/SegmentedControl'

const MAX_NUMBER_LENGTH = 8
const UNIT_OPTIONS = WEIGHT_FIELD_UNITS.map(unit => ({ value: unit, label: unit }))

interface NumberInputProps {
  unit: SimpleUnit
  value: string
  autoFocus: boolean
  onChangeText: (text: string) => void
  onFocusChange: (isFocused: boolean) => void
}

function NumberInput({ unit, ...inputProps }: NumberInputProps): JSX.Element {
  return (
    <FieldInput
      aria-label={strings.journal.weight.fieldLabels[unit]}
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      placeholder="0"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.input, (unit === 'lb' || unit === 'oz') && styles.inputBesideUnit]}
      {...inputProps}
    />
  )
}

interface WeightFieldProps {
  value: WeightInput
  hint?: string
  error: string | null
  autoFocus: boolean
  onChange: (value: WeightInput) => void
}

/** One number with its unit, or pounds and ounces. */
export function WeightField(props: WeightFieldProps): JSX.Element {
  const { value, hint, error, autoFocus, onChange } = props
  const [isFocused, setIsFocused] = useState(false)
  const hasOunces = value.unit === 'lb'
  const unitControl = (
    <SegmentedControl
      label={strings.journal.weight.unitLabel}
      options={UNIT_OPTIONS}
      value={value.unit}
      onChange={unit => onChange({ ...value, unit })}
    />
  )
  const renderUnit = (unit: SimpleUnit): JSX.Element => (
    <AppText aria-hidden color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {unit}
    </AppText>
  )
  return (
    <FieldFrame
      label={strings.journal.kindNames.weight}
      isLabelHidden
      hint={hint}
      error={error}
      isActive={isFocused}
    >
      <View style={styles.row}>
        <View style={[styles.numbers, hasOunces && styles.twoNumbers]}>
          <NumberInput
            unit={value.unit}
            value={value.amountText}
            autoFocus={autoFocus}
            onChangeText={amountText => onChange({ ...value, amountText })}
            onFocusChange={setIsFocused}
          />
          {hasOunces && (
            <>
              {renderUnit('lb')}
              <NumberInput
                unit="oz"
                value={value.ouncesText}
                autoFocus={false}
                onChangeText={ouncesText => onChange({ ...value, ouncesText })}
                onFocusChange={setIsFocused}
              />
              {renderUnit('oz')}
            </>
          )}
        </View>
        <View style={styles.units}>{unitControl}</View>
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  numbers: {
    // Takes the row's free space, so that `units` grows only on a line of its own.
    flexGrow: 1000,
    flexBasis: 102,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  twoNumbers: { flexBasis: 188 },
  input: { fontSize: typography.headline.fontSize, fontWeight: typography.display.fontWeight },
  inputBesideUnit: { textAlign: 'right', paddingLeft: spacing.sm, paddingRight: spacing.sm },
  units: {
    flexGrow: 1,
    flexBasis: WEIGHT_FIELD_UNITS.length * sizes.touchTarget + 2 * spacing.xs,
    marginLeft: spacing.sm,
  },
})
