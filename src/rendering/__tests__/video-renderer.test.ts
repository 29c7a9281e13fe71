import { AlphaType, ColorType } from '@shopify/react-native-skia'

import { UnreadableVideoPhotoError } from '@/domain/video-errors'
import { VIDEO_SIZES } from '@/domain/video-timeline'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { seedCat } from '../../../testing/library'
import { decodePixels, matchColor } from '../../../testing/pixels'
import { loadVideoFixture } from '../../../testing/video'
import { renderOffscreen } from '../offscreen'
import * as text from '../text'
import { createVideoRenderer } from '../video-renderer'
import * as videoSlide from '../video-slide'

const SCALE = 0.1
const SLIDE_SIZE = 64
const PHOTO_DATES = ['2025-03-10', '2025-05-03', '2025-06-30', '2025-08-01', '2025-09-01']
/** With five photos, each has 30 frames, of which the first 12 fade. */
const FRAMES = { firstPhoto: 0, midFade: 36, secondPhoto: 50, closing: 209 }
const VARIANTS = ['prints', 'fullFrame'].flatMap(style =>
  ['story', 'square'].map(shape => ({ style, shape }))
)

let services
let cat
let photos

beforeEach(async () => {
  services = createFakeServices()
  ;({ cat, photos } = await seedCat(services, { photoDates: PHOTO_DATES, startDateType: 'birth' }))
})

afterEach(() => jest.restoreAllMocks())

async function createRenderer(fields = {}) {
  const { content, sources } = await loadVideoFixture(services, cat.id, fields)
  return createVideoRenderer(sources, content, SLIDE_SIZE)
}

/** Returns the RGBA bytes of a frame at a tenth of its size. */
async function renderFrame(frameIndex, fields = {}) {
  const { width, height } = VIDEO_SIZES[fields.shape ?? 'story']
  const size = { width: width * SCALE, height: height * SCALE }
  const drawFrame = await (await createRenderer(fields)).loadFrame(frameIndex)
  const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const pixels = renderOffscreen(
    size,
    canvas => drawFrame(canvas, size),
    image => image.readPixels(0, 0, format)
  )
  const centerOffset = ((size.height / 2) * size.width + size.width / 2) * 4
  return { pixels, centerColor: [...pixels.subarray(centerOffset, centerOffset + 3)] }
}

function getPhotoColor({ id }) {
  return decodePixels(services.files.getBytes(getPhotoUri(services.files, id))).getColor(8, 8)
}

async function listDrawnTexts(frameIndex, fields) {
  const drawText = jest.spyOn(text, 'drawText')
  drawText.mockClear()
  await renderFrame(frameIndex, fields)
  return drawText.mock.calls.map(([, , content]) => content)
}

describe.each(VARIANTS)('$style $shape', variant => {
  test('blends two photos during a crossfade', async () => {
    const [first, second] = photos.map(getPhotoColor)
    const opacity = 7 / 13
    const blend = first.map((value, channel) => value * (1 - opacity) + second[channel] * opacity)

    const { centerColor } = await renderFrame(FRAMES.midFade, variant)

    expect(centerColor).toEqual(matchColor(...blend))
  })

  test('covers every pixel', async () => {
    const { pixels } = await renderFrame(FRAMES.midFade, variant)

    expect(new Set(pixels.filter((_, index) => index % 4 === 3))).toEqual(new Set([255]))
  })

  test('writes the name, and the day, age and caption of the photo', async () => {
    const captionedPhotos = photos.map(photo => ({ ...photo, caption: `On ${photo.takenAt}` }))

    const texts = await listDrawnTexts(FRAMES.secondPhoto, { ...variant, photos: captionedPhotos })

    expect(texts).toEqual(
      expect.arrayContaining(['Miso', 'Day 64', '9 WEEKS OLD', captionedPhotos[1].caption])
    )
  })

  test.each(['firstPhoto', 'closing'])('marks the %s frame until unlocked', async frameName => {
    const freeTexts = await listDrawnTexts(FRAMES[frameName], { ...variant, hasWatermark: true })
    const unlockedTexts = await listDrawnTexts(FRAMES[frameName], variant)

    expect([freeTexts, unlockedTexts].map(texts => texts.includes('Purrlapse'))).toEqual([
      true,
      false,
    ])
  })
})

describe.each([
  { shape: 'story', scrimRow: 140 },
  { shape: 'square', scrimRow: 77 },
])('the scrim of a caption in a Full frame $shape', ({ shape, scrimRow }) => {
  /** Lists the left edge's brightness in the 14 frames from the first photo to the second. */
  async function listFadeBrightnesses(captionedIndex) {
    const samePhotos = photos.map((_, index) => ({
      ...photos[0],
      caption: index === captionedIndex ? 'Nap' : null,
    }))
    const offset = (scrimRow * 1080 * SCALE + 1) * 4
    const brightnesses = []
    for (let frameIndex = 29; frameIndex <= 42; frameIndex++) {
      const fields = { style: 'fullFrame', shape, photos: samePhotos }
      const { pixels } = await renderFrame(frameIndex, fields)
      brightnesses.push(pixels[offset] + pixels[offset + 1] + pixels[offset + 2])
    }
    return brightnesses
  }

  test.each([
    ['out', 0],
    ['in', 1],
  ])('fades %s with its photo', async (_, captionedIndex) => {
    const brightnesses = await listFadeBrightnesses(captionedIndex)
    const steps = brightnesses.slice(1).map((value, index) => Math.abs(value - brightnesses[index]))
    const totalChange = Math.abs(brightnesses.at(-1) - brightnesses[0])

    expect(Math.max(...steps)).toBeLessThan(totalChange / 4)
  })
})

test('closes with the first and the last photo', async () => {
  const texts = await listDrawnTexts(FRAMES.closing)

  expect(texts).toEqual(expect.arrayContaining(['Look how you grew', 'Day 10', 'Day 185']))
})

test.each([
  ['prints', FRAMES.secondPhoto],
  ['fullFrame', FRAMES.secondPhoto],
  ['prints', FRAMES.closing],
])(
  'keeps text out of the top 13% and bottom 10% of a Story: %s, frame %i',
  async (style, index) => {
    const fields = { style, hasWatermark: true, cat: { ...cat, name: 'Ågj'.repeat(13) } }
    const rowByteCount = 1080 * SCALE * 4
    const getMargins = ({ pixels }) => [
      pixels.slice(0, 25 * rowByteCount),
      pixels.slice(172 * rowByteCount + rowByteCount),
    ]
    const frameWithText = await renderFrame(index, fields)
    jest.spyOn(text, 'drawText').mockImplementation(() => undefined)

    expect(getMargins(frameWithText)).toEqual(getMargins(await renderFrame(index, fields)))
  }
)

describe('memory', () => {
  /** Plays every frame, and returns the number of undisposed slides after each. */
  async function listLiveSlideCounts(renderer) {
    const loadSlide = jest.spyOn(videoSlide, 'loadSlide')
    const disposeSlide = jest.spyOn(videoSlide, 'disposeSlide')
    const counts = []
    const addCount = () => counts.push(loadSlide.mock.calls.length - disposeSlide.mock.calls.length)
    for (let frameIndex = 0; frameIndex < renderer.frameCount; frameIndex++) {
      await renderer.loadFrame(frameIndex)
      addCount()
    }
    renderer.dispose()
    await new Promise(resolve => setTimeout(resolve))
    addCount()
    return counts
  }

  test('holds three slides at most, beside the image that is loading', async () => {
    expect(Math.max(...(await listLiveSlideCounts(await createRenderer())))).toBe(3)
  })

  test('disposes every slide', async () => {
    expect((await listLiveSlideCounts(await createRenderer())).at(-1)).toBe(0)
  })
})

test('names the photo that is unreadable', async () => {
  await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))
  const renderer = await createRenderer()

  await expect(renderer.loadFrame(0)).rejects.toEqual(new UnreadableVideoPhotoError(photos[0].id))
})
