import { Asset } from 'expo-asset'

import { ASSET_IDS_BY_SOUND } from '@/services/native/sound-assets'
import type { Sounds } from '@/services/sounds'

export const sounds: Sounds = {
  playAttentionSound: sound => new Audio(Asset.fromModule(ASSET_IDS_BY_SOUND[sound]).uri).play(),
}
