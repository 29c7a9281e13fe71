import type { AttentionSound, Sounds } from '@/services/sounds'

export class FakeSounds implements Sounds {
  mode: 'ok' | 'fail' = 'ok'
  readonly playedSounds: AttentionSound[] = []

  async playAttentionSound(sound: AttentionSound): Promise<void> {
    if (this.mode === 'fail') throw new Error(`playback failed: sound=${sound} mode=fail`)
    this.playedSounds.push(sound)
  }
}
