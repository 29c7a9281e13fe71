import { FakeFontLoader } from '../../../dev/fonts.fake'
import { renderOffscreen } from '../offscreen'
import { drawText } from '../text'

const BOUNDS = { x: 0, y: 0, width: 240, height: 120 }

async function renderText(text, maxLineCount) {
  const fonts = await new FakeFontLoader().loadFonts()
  const options = { font: 'handwriting', fontSize: 32, color: '#000000', maxLineCount }
  return renderOffscreen(
    BOUNDS,
    canvas => drawText(canvas, fonts, text, BOUNDS, options),
    image => image.encodeToBase64()
  )
}

test('shrinks a long word instead of splitting it', async () => {
  const word = 'Supercalifragilisticexpialidocious'

  expect(await renderText(word, 3)).toBe(await renderText(word, 1))
})

test('wraps between words instead of shrinking them', async () => {
  const words = 'The wonderful first year of Miso'

  expect(await renderText(words, 3)).not.toBe(await renderText(words, 1))
})

test('draws the line breaks of pasted text as a space', async () => {
  expect(await renderText('For Mom,\r\n\nwith love', 3)).toBe(
    await renderText('For Mom, with love', 3)
  )
})
