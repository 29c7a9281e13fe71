import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons'

import type { JournalEntry } from '@/domain/schemas'

export const ENTRY_KIND_ICONS = {
  note: 'note-text-outline',
  weight: 'scale-bathroom',
  milestone: 'star-four-points-outline',
} as const

/** The colors of a slip, which are the same in every theme. */
export const ENTRY_COLORS = {
  note: { paper: '#FFEDE7', stamp: '#5F6673' },
  weight: { paper: '#E1F0FA', stamp: '#2B6F94' },
  milestone: { paper: '#FFF3C4', stamp: '#C23A24' },
} as const

export const MILESTONE_ICONS = {
  cameHome: 'home-heart',
  purr: 'waveform',
  solidFood: 'bowl-mix-outline',
  litterBox: 'paw',
  lapNap: 'sofa-outline',
  toy: 'rodent',
  vetVisit: 'stethoscope',
  vaccination: 'needle',
  nailTrim: 'content-cut',
  bath: 'shower-head',
  carRide: 'car-outline',
  outside: 'tree-outline',
  custom: ENTRY_KIND_ICONS.milestone,
} as const

export function getEntryIcon(entry: JournalEntry): MaterialDesignIconsIconName {
  return entry.kind === 'milestone'
    ? MILESTONE_ICONS[entry.milestoneType]
    : ENTRY_KIND_ICONS[entry.kind]
}
