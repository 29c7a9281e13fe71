const ID_PREFIXES = { cat: 1, photo: 2, room: 3, shape: 4, log: 5, book: 6, entry: 7 } as const

/** Returns the same UUID for the same `recordType` and `index`. */
export function createSampleId(recordType: keyof typeof ID_PREFIXES, index: number): string {
  return `0000000${ID_PREFIXES[recordType]}-0000-4000-8000-${String(index).padStart(12, '0')}`
}
