import {
  MILESTONE_TYPES,
  type JournalEntry,
  type MilestoneEntry,
  type MilestoneType,
} from './schemas'

export function listMilestoneEntries(entries: readonly JournalEntry[]): MilestoneEntry[] {
  return entries.filter(entry => entry.kind === 'milestone')
}

/** Returns the suggested types that `entries` lack, followed by `custom`. */
export function listAvailableMilestoneTypes(entries: readonly JournalEntry[]): MilestoneType[] {
  const usedTypes = new Set(listMilestoneEntries(entries).map(entry => entry.milestoneType))
  return [...MILESTONE_TYPES.filter(type => !usedTypes.has(type)), 'custom']
}
