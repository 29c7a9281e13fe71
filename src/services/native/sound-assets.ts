import sparrow from '../../../assets/sounds/sparrow.wav'
import squeak from '../../../assets/sounds/squeak.wav'
import trill from '../../../assets/sounds/trill.wav'
import warble from '../../../assets/sounds/warble.wav'
import type { AttentionSound } from '../sounds'

export const ASSET_IDS_BY_SOUND: Record<AttentionSound, number> = { sparrow, squeak, trill, warble }
