/** The chirps that `scripts/create-chirps.mjs` synthesizes. */
export const ATTENTION_SOUNDS = ['sparrow', 'trill', 'warble', 'squeak'] as const

export type AttentionSound = (typeof ATTENTION_SOUNDS)[number]

export interface Sounds {
  /** Plays `sound` from its start, also in silent mode, and leaves other apps' audio playing. */
  playAttentionSound(sound: AttentionSound): Promise<void>
}
