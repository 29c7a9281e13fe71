import { Skia } from '@shopify/react-native-skia'
import { loadAsync } from 'expo-font'
import { readFileSync } from 'node:fs'
import { Image } from 'react-native'

import { HANDWRITING_FONT_FAMILY } from '@/theme/tokens'

import { fontLoader } from '../fonts'

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }))

const FONT_PATH = require.resolve('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf')

function setFontBytes(bytes) {
  jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async () => Skia.Data.fromBytes(bytes))
}

beforeEach(() => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'raw_resource_name' })
  setFontBytes(new Uint8Array(readFileSync(FONT_PATH)))
})

it('registers every listed family with Skia', async () => {
  const { provider, ...familyLists } = await fontLoader.loadFonts()
  const registeredFamilies = Array.from({ length: provider.countFamilies() }, (_, index) =>
    provider.getFamilyName(index)
  )
  expect(new Set(registeredFamilies)).toEqual(new Set(Object.values(familyLists).flat()))
})

it('registers the handwriting family for text views', async () => {
  await fontLoader.loadFonts()
  expect(loadAsync).toHaveBeenCalledWith(HANDWRITING_FONT_FAMILY, expect.anything())
})

it('rejects when Skia cannot parse a font file', async () => {
  setFontBytes(Uint8Array.of(1, 2, 3))
  await expect(fontLoader.loadFonts()).rejects.toThrow('font data is invalid')
})
