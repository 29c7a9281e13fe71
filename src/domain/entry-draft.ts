import type { JournalEntry, MilestoneType } from './schemas'
import {
  getTextError,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_MILESTONE_TITLE_LENGTH,
  parseOptionalText,
} from './text'
import type { Weight } from './weight'
import { parseWeight, type WeightError, type WeightInput } from './weight-input'

export const ENTRY_KINDS = ['note', 'weight', 'milestone'] as const

type OmitFromEach<T, Key extends PropertyKey> = T extends unknown ? Omit<T, Key> : never

/** The fields of an entry that its owner sets. */
export type EntryContent = OmitFromEach<JournalEntry, 'id' | 'catId' | 'updatedAt'>

/** The fields of every kind, so that switching the kind loses no input. */
export interface EntryDraft {
  kind: JournalEntry['kind']
  occurredAt: string
  note: string
  weight: WeightInput
  milestoneType: MilestoneType | null
  title: string
}

export type EntryDraftResult =
  | { status: 'valid'; content: EntryContent }
  | { status: 'probablyGrams'; content: EntryContent; weight: Weight }
  | { status: 'invalid'; field: 'note' | 'milestoneType' | 'title' }
  | { status: 'invalid'; field: 'weight'; error: WeightError }

export function parseEntryDraft(draft: EntryDraft): EntryDraftResult {
  const { kind, occurredAt, milestoneType } = draft
  const noteError = getTextError(draft.note, MAX_ENTRY_NOTE_LENGTH)
  const note = parseOptionalText(draft.note)
  if (noteError === 'tooLong') return { status: 'invalid', field: 'note' }

  switch (kind) {
    case 'note':
      if (note === null) return { status: 'invalid', field: 'note' }
      return { status: 'valid', content: { kind, occurredAt, note } }
    case 'weight': {
      const result = parseWeight(draft.weight)
      if (result.status === 'invalid') return { ...result, field: 'weight' }
      return { ...result, content: { kind, occurredAt, note, ...result.weight } }
    }
    case 'milestone': {
      if (milestoneType === null) return { status: 'invalid', field: 'milestoneType' }
      const title = milestoneType === 'custom' ? draft.title.trim() : null
      if (title !== null && getTextError(title, MAX_MILESTONE_TITLE_LENGTH) !== null) {
        return { status: 'invalid', field: 'title' }
      }
      return { status: 'valid', content: { kind, occurredAt, note, milestoneType, title } }
    }
  }
}
