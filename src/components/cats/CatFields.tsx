import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { type CatDateError, type CatInput, type CatInputErrors } from '@/domain/cat-input'
import { MAX_CAT_NAME_LENGTH } from '@/domain/text'
import { createCalendarDate, getWallClockDate } from '@/domain/timestamps'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

import { ReminderField } from '../reminders/ReminderField'
import { AppText } from '../ui/AppText'
import { DateField } from '../ui/DateField'
import type { FieldProps } from '../ui/FieldFrame'
import type { IconName } from '../ui/Icon'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextField } from '../ui/TextField'

const formStrings = strings.cats.form

const START_DATE_TYPE_OPTIONS = [
  { value: 'birth', label: formStrings.born },
  { value: 'adoption', label: formStrings.cameHome },
] as const

const DATE_ERROR_MESSAGES: Record<CatDateError, string> = {
  ...strings.common.dateErrors,
  afterAdoption: formStrings.birthAfterAdoption,
}

interface CatDateFieldProps extends Omit<FieldProps, 'error'> {
  icon: IconName
  date: string | null
  error: CatDateError | null | undefined
  onChange: (date: string | null) => void
}

function CatDateField({ date, error, onChange, ...props }: CatDateFieldProps): JSX.Element {
  return (
    <DateField
      {...props}
      mode="date"
      value={date === null ? null : getWallClockDate(date)}
      valueText={date === null ? null : formatLongDate(date)}
      error={error ? DATE_ERROR_MESSAGES[error] : null}
      onChange={value => onChange(createCalendarDate(value))}
      onClear={() => onChange(null)}
    />
  )
}

interface CatFieldsProps {
  input: CatInput
  errors: CatInputErrors | null
  onChange: (changes: Partial<CatInput>) => void
}

function getStartDateHint({ startDate, startDateType }: CatInput): string | undefined {
  if (startDate === null) return formStrings.startDateHint
  return startDateType === null ? formStrings.startDateTypeHint : undefined
}

export function CatFields({ input, errors, onChange }: CatFieldsProps): JSX.Element {
  const { name, startDate, startDateType, birthDate, reminder } = input
  const hasBirthDateField =
    startDateType === 'adoption' || (startDateType === null && birthDate !== null)
  return (
    <>
      <TextField
        label={formStrings.name}
        placeholder={formStrings.namePlaceholder}
        value={name}
        maxLength={MAX_CAT_NAME_LENGTH}
        autoCapitalize="words"
        error={errors?.name === 'empty' ? formStrings.nameRequired : null}
        onChangeText={text => onChange({ name: text })}
      />
      <View style={styles.dayOne}>
        <AppText variant="detailStrong">{formStrings.dayOne}</AppText>
        <SegmentedControl
          label={formStrings.dayOne}
          options={START_DATE_TYPE_OPTIONS}
          value={startDateType}
          onChange={type => onChange({ startDateType: type })}
        />
        <CatDateField
          icon="calendar-outline"
          label={formStrings.startDate}
          isLabelHidden
          hint={getStartDateHint(input)}
          date={startDate}
          error={errors?.startDate}
          onChange={date => onChange({ startDate: date })}
        />
      </View>
      {hasBirthDateField && (
        <CatDateField
          icon="cake-variant-outline"
          label={formStrings.birthDate}
          isOptional
          hint={birthDate === null ? formStrings.birthDateHint : undefined}
          date={birthDate}
          error={errors?.birthDate}
          onChange={date => onChange({ birthDate: date })}
        />
      )}
      <ReminderField reminder={reminder} onChange={value => onChange({ reminder: value })} />
    </>
  )
}

const styles = StyleSheet.create({
  dayOne: { gap: spacing.sm },
})
