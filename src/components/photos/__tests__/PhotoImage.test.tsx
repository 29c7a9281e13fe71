import { Skia } from '@shopify/react-native-skia'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { rotateVector } from '@/domain/alignment'
import { AppReactContext } from '@/hooks/use-app-context'
import { renderJpeg } from '@/rendering/offscreen'
import { drawPhoto } from '@/rendering/photo'
import { loadPhotoImage } from '@/rendering/photo-image'
import { drawWithPaint } from '@/rendering/primitives'
import { THUMBNAIL_SIZE } from '@/rendering/rendition-files'

import { createFakeServices } from '../../../../dev/services.fake'
import { restartStore, seedCat, seedPhoto } from '../../../../testing/library'
import { decodePixels, matchColor } from '../../../../testing/pixels'
import { PhotoImage } from '../PhotoImage'

const { signal } = new AbortController()
const SIZE = { width: 800, height: 600 }
const SQUARE = { x: 0, y: 0, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }
/** Fractions of the photo. Two marks determine its position, scale and rotation. */
const MARKS = [
  { x: 0.45, y: 0.4 },
  { x: 0.58, y: 0.55 },
]

const createAlignment = (...eyePoints) => ({ eyePoints, isScaleMatched: true })
const TILTED_FACE = createAlignment({ x: 0.45, y: 0.4 }, { x: 0.53, y: 0.44 })
const CLOSE_UP = createAlignment({ x: 0.3, y: 0.5 }, { x: 0.6, y: 0.45 })

let services

beforeEach(() => {
  services = createFakeServices()
})

function drawMarks(canvas) {
  canvas.drawColor(Skia.Color('black'))
  for (const { x, y } of MARKS) {
    drawWithPaint({ color: 'white' }, paint =>
      canvas.drawCircle(x * SIZE.width, y * SIZE.height, 16, paint)
    )
  }
}

async function renderPhoto(fields, { diskFault = null, ...props } = {}) {
  const { cat } = await seedCat(services)
  const frame = { ...SIZE, bytes: renderJpeg(SIZE, drawMarks) }
  const photo = await seedPhoto(services, { catId: cat.id, ...fields }, frame)
  const context = await restartStore(services)
  services.disk.fault = diskFault
  render(
    <AppReactContext value={context}>
      <PhotoImage photo={photo} size={THUMBNAIL_SIZE} {...props} />
    </AppReactContext>
  )
  const style = StyleSheet.flatten((await screen.findByTestId('photo-image')).props.style)
  return { photo, context, style }
}

/** Returns the pixel of the square at which `style` lays out a point of the photo. */
function getLayoutPosition(style, point) {
  const [left, top, width, height] = [style.left, style.top, style.width, style.height].map(
    percentage => (parseFloat(percentage) / 100) * THUMBNAIL_SIZE
  )
  const offset = rotateVector(
    { x: (point.x - 0.5) * width, y: (point.y - 0.5) * height },
    parseFloat(style.transform[0].rotate)
  )
  return [left + width / 2 + offset.x, top + height / 2 + offset.y].map(Math.floor)
}

describe.each([null, 'full'])('with the disk fault %s', diskFault => {
  test.each([
    ['an unedited photo', {}],
    ['a rotated photo', { rotationDegrees: 270 }],
    ['a tilted face', { alignment: TILTED_FACE }],
    ['an upside-down close-up', { alignment: CLOSE_UP, rotationDegrees: 180 }],
    ['a rotated crop', { crop: { center: { x: 0.55, y: 0.4 }, zoom: 2 }, rotationDegrees: 90 }],
  ])('the screen and the export agree on %s', async (_, fields) => {
    const { photo, context, style } = await renderPhoto(fields, { diskFault })
    const sources = {
      files: services.files,
      logger: services.logger,
      renditions: context.renditions,
    }
    const image = await loadPhotoImage(sources, photo, THUMBNAIL_SIZE, signal)

    const pixels = decodePixels(
      renderJpeg(SQUARE, canvas => drawPhoto(canvas, image, photo, SQUARE), 100)
    )

    for (const mark of MARKS) {
      expect(pixels.getColor(...getLayoutPosition(style, mark))).toEqual(matchColor(255, 255, 255))
    }
  })
})

test.each([
  ['a close-up has a backdrop', CLOSE_UP, true, 1],
  ['a photo that covers its square has no backdrop', TILTED_FACE, true, 0],
  ['an overlay has no backdrop', CLOSE_UP, false, 0],
])('%s', async (_, alignment, hasFiller, expectedCount) => {
  await renderPhoto({ alignment }, { hasFiller })

  expect(screen.queryAllByTestId('photo-backdrop')).toHaveLength(expectedCount)
})

test('logs why the image view failed to load the photo', async () => {
  await renderPhoto({})

  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'Out of memory' } })

  expect(await services.logger.readLog()).toContain('displayPhoto\n  Error category=outOfMemory')
})
