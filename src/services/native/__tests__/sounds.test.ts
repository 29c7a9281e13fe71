import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import { ASSET_IDS_BY_SOUND } from '../sound-assets'
import { createSounds } from '../sounds'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

let player

beforeEach(() => {
  jest.resetAllMocks()
  player = { replace: jest.fn(), play: jest.fn() }
  createAudioPlayer.mockReturnValue(player)
})

it('plays the asset of the sound', async () => {
  await createSounds().playAttentionSound('trill')
  expect(player.replace).toHaveBeenCalledWith(ASSET_IDS_BY_SOUND.trill)
  expect(player.play).toHaveBeenCalledTimes(1)
})

it('plays in silent mode, beside the audio of other apps', async () => {
  await createSounds().playAttentionSound('trill')
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  })
})

it('creates no player before the first sound', () => {
  createSounds()
  expect(createAudioPlayer).not.toHaveBeenCalled()
})

it('uses one player for every sound', async () => {
  const sounds = createSounds()
  await sounds.playAttentionSound('trill')
  await sounds.playAttentionSound('squeak')
  expect(createAudioPlayer).toHaveBeenCalledTimes(1)
})
