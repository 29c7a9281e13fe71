import type { JSX } from 'react'

import type { CatInput, CatInputErrors } from '@/domain/cat-input'
import { MAX_CAT_NAME_LENGTH } from '@/domain/text'
import { createCalendarDate, getWallClockDate } from '@/domain/timestamps'
import { formatLongDate } from '@/i18n/formats'
import { strings } from '@/i18n/strings'

import { DateField } from '../ui/DateField'
import { TextField } from '../ui/TextField'

interface CatFieldsProps {
  input: CatInput
  errors: CatInputErrors | null
  onChange: (changes: Partial<CatInput>) => void
}

export function CatFields({ input, errors, onChange }: CatFieldsProps): JSX.Element {
  const { name, startDate } = input
  return (
    <>
      <TextField
        label={strings.cats.form.name}
        placeholder={strings.cats.form.namePlaceholder}
        value={name}
        maxLength={MAX_CAT_NAME_LENGTH}
        autoCapitalize="words"
        error={errors?.name === 'empty' ? strings.cats.form.nameRequired : null}
        onChangeText={text => onChange({ name: text })}
      />
      <DateField
        mode="date"
        icon="calendar-heart"
        label={strings.cats.form.startDate}
        isOptional
        hint={strings.cats.form.startDateHint}
        value={startDate === null ? null : getWallClockDate(startDate)}
        valueText={startDate === null ? null : formatLongDate(startDate)}
        error={errors?.startDate ? strings.common.futureDate : null}
        onChange={date => onChange({ startDate: createCalendarDate(date) })}
        onClear={() => onChange({ startDate: null })}
      />
    </>
  )
}
