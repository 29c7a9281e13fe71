import { Skia } from '@shopify/react-native-skia'
import { readFileSync } from 'node:fs'

import { renderOffscreen } from '@/rendering/offscreen'
import { drawText } from '@/rendering/text'

import { createFallbackLoader } from '../fallback-fonts'
import { FakeFontLoader } from '../fonts.fake'

const FONT_NAMES = {
  thai: 'Thai',
  arabic: 'Arabic',
  hebrew: 'Hebrew',
  korean: 'KR',
  tamil: 'Tamil',
  devanagari: 'Devanagari',
}
const BOUNDS = { x: 0, y: 0, width: 240, height: 80 }
const RIGHT_TO_LEFT_MARK = '\u200F'

let fonts
let loadFontData
let loadFallbacks

async function readFontData(family) {
  const name = FONT_NAMES[family]
  const modulePath = `@expo-google-fonts/noto-sans-${name.toLowerCase()}/500Medium/NotoSans${name}_500Medium.ttf`
  return Skia.Data.fromBytes(readFileSync(require.resolve(modulePath)))
}

function renderText(text) {
  const options = { font: 'handwriting', fontSize: 32, color: '#000000', align: 'center' }
  return renderOffscreen(
    BOUNDS,
    canvas => drawText(canvas, fonts, text, BOUNDS, options),
    image => image.encodeToBase64()
  )
}

beforeEach(async () => {
  fonts = await new FakeFontLoader().loadFonts()
  loadFontData = jest.fn(readFontData)
  loadFallbacks = createFallbackLoader(fonts, loadFontData)
})

test('loads no font for Latin text', async () => {
  await loadFallbacks('Miso’s first year – été')

  expect(loadFontData).not.toHaveBeenCalled()
})

test('loads the font of a script once', async () => {
  await Promise.all([loadFallbacks('แมว'), loadFallbacks('ขาว')])

  expect(loadFontData.mock.calls).toEqual([['thai']])
})

test.each([
  ['Thai', 'แมว', 'ขาว'],
  ['Arabic', 'قطة', 'حبك'],
  ['Hebrew', 'חתול', 'מיסו'],
  ['Korean', '고양이', '미소야'],
  ['Tamil', 'மகள', 'பலர'],
  ['Hindi', 'कमल', 'नमक'],
])('draws two %s words differently, unlike boxes', async (_, firstWord, secondWord) => {
  await loadFallbacks(firstWord)

  expect(renderText(firstWord)).not.toBe(renderText(secondWord))
})

test.each(['מיסו!', 'ميسو!'])('ends the title %s at its left', async title => {
  await loadFallbacks(title)

  // The mark binds the punctuation to the word, whatever the paragraph's direction is.
  expect(renderText(title)).toBe(renderText(title + RIGHT_TO_LEFT_MARK))
})
