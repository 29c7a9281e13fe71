import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio'

import type { Sounds } from '../sounds'
import { ASSET_IDS_BY_SOUND } from './sound-assets'

export function createSounds(): Sounds {
  // Created on first use, so that start-up opens no audio session.
  let player: AudioPlayer | undefined
  return {
    async playAttentionSound(sound) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
      // Otherwise iOS deactivates the audio session when a sound ends.
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true })
      player.replace(ASSET_IDS_BY_SOUND[sound])
      player.play()
    },
  }
}
