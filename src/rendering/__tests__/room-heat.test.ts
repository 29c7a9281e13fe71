import { createRectShape } from '@/domain/room-shapes'

import { createFakeServices } from '../../../dev/services.fake'
import { createShape } from '../../../testing/shapes'
import { renderOffscreen } from '../offscreen'
import { createRoomImage } from '../room'
import { drawHeatMap } from '../room-heat'

const SIDE = 500
const SHAPES = [createShape(), createRectShape('wall', { x: 100, y: 700, w: 300, h: 10 })]

/** Returns the blue channel, which heat lowers, of each pixel. */
async function renderBlueChannel(spots) {
  const roomImage = createRoomImage(await createFakeServices().fonts.loadFonts(), SHAPES, SIDE)
  const pixels = renderOffscreen(
    { width: SIDE, height: SIDE },
    canvas => drawHeatMap(canvas, roomImage, spots, SIDE),
    image => image.readPixels()
  )
  return pixels.filter((_, index) => index % 4 === 2)
}

const getValueAt = (channel, { x, y }) => channel[(y / 2) * SIDE + x / 2]

test('tints a spot more, the more it is visited', async () => {
  const spots = [
    { center: { x: 724, y: 224 }, weight: 1 },
    { center: { x: 724, y: 724 }, weight: 0.1 },
  ]

  const channel = await renderBlueChannel(spots)

  expect(getValueAt(channel, spots[0].center)).toBeLessThan(getValueAt(channel, spots[1].center))
})

test('shows through a filled cushion', async () => {
  const center = { x: 190, y: 200 }

  const heatValue = getValueAt(await renderBlueChannel([{ center, weight: 1 }]), center)

  expect(heatValue).toBeLessThan(getValueAt(await renderBlueChannel([]), center) - 50)
})

test('lightens no line under it', async () => {
  const plainChannel = await renderBlueChannel([])

  const heatChannel = await renderBlueChannel([{ center: { x: 250, y: 704 }, weight: 1 }])

  expect(heatChannel.every((value, index) => value <= plainChannel[index] + 1)).toBe(true)
})
