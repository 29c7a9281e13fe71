import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { EntryDraft } from '@/domain/entry-draft'
import type { MilestoneType } from '@/domain/schemas'
import { MAX_MILESTONE_TITLE_LENGTH } from '@/domain/text'
import { strings } from '@/i18n/strings'
import { MILESTONE_ICONS } from '@/theme/entry-icons'
import { spacing } from '@/theme/tokens'

import { AlertText } from '../ui/AlertText'
import { Chip } from '../ui/Chip'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { TextField } from '../ui/TextField'

interface MilestoneFieldProps {
  draft: EntryDraft
  availableTypes: readonly MilestoneType[]
  /** True after an attempt to save without a type, or without the title that `custom` needs. */
  isMissing: boolean
  onChange: (changes: Partial<EntryDraft>) => void
}

/** Shows the suggestions until one is chosen, which leaves the space to the other fields. */
export function MilestoneField(props: MilestoneFieldProps): JSX.Element {
  const { draft, availableTypes, isMissing, onChange } = props
  const { milestone: milestoneStrings, milestoneNames } = strings.journal

  if (draft.milestoneType === null) {
    return (
      <>
        {isMissing && <AlertText color="error">{milestoneStrings.required}</AlertText>}
        <View style={styles.chips}>
          {availableTypes.map(milestoneType => (
            <Chip
              key={milestoneType}
              icon={MILESTONE_ICONS[milestoneType]}
              label={milestoneNames[milestoneType]}
              onPress={() => onChange({ milestoneType })}
            />
          ))}
        </View>
      </>
    )
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={MILESTONE_ICONS[draft.milestoneType]}
          title={milestoneNames[draft.milestoneType]}
          value={milestoneStrings.change}
          onPress={() => onChange({ milestoneType: null })}
        />
      </ListGroup>
      {draft.milestoneType === 'custom' && (
        <TextField
          label={milestoneStrings.titleLabel}
          value={draft.title}
          onChangeText={title => onChange({ title })}
          maxLength={MAX_MILESTONE_TITLE_LENGTH}
          isMultiline
          placeholder={milestoneStrings.titlePlaceholder}
          error={isMissing ? milestoneStrings.titleRequired : null}
          autoFocus={draft.title === ''}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
