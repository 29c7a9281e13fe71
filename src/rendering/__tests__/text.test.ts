import { FakeFontLoader } from '../../../dev/fonts.fake'
import { renderOffscreen } from '../offscreen'
import { drawText } from '../text'

const BOUNDS = { x: 0, y: 0, width: 240, height: 120 }

async function renderText(text, maxLineCount, { align = 'left', bounds = BOUNDS } = {}) {
  const fonts = await new FakeFontLoader().loadFonts()
  const options = { font: 'handwriting', fontSize: 32, color: '#000000', maxLineCount, align }
  return renderOffscreen(
    BOUNDS,
    canvas => drawText(canvas, fonts, text, bounds, options),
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

test('wraps centered text into lines of similar width', async () => {
  const words = 'Miso Miso Miso Miso'
  const threeWordBounds = { ...BOUNDS, x: 20, width: 200 }
  const twoWordBounds = { ...BOUNDS, x: 60, width: 120 }

  expect(await renderText(words, 2, { align: 'center', bounds: threeWordBounds })).toBe(
    await renderText(words, 2, { align: 'center', bounds: twoWordBounds })
  )
})

test('draws the line breaks of pasted text as a space', async () => {
  expect(await renderText('For Mom,\r\n\nwith love', 3)).toBe(
    await renderText('For Mom, with love', 3)
  )
})
