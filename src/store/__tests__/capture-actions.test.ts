import { EMPTY_LIBRARY, putRecords } from '@/domain/library'
import { DEFAULT_SETTINGS } from '@/domain/schemas'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { createPhoto, getStateRecords, restartStore, seedCat } from '../../../testing/library'
import { isGalleryCopyOfferDue, saveCapture } from '../capture-actions'

test.each([
  ['two captures', [{}, {}], {}, false],
  ['three captures', [{}, {}, {}], {}, true],
  ['two captures and an import', [{}, {}, { sourceHash: 'hash' }], {}, false],
  ['two captures and one of another cat', [{}, {}, { catId: 'other' }], {}, false],
  ['three captures, once offered', [{}, {}, {}], { hasOfferedGalleryCopy: true }, false],
  ['three captures, with copying on', [{}, {}, {}], { isGalleryCopyEnabled: true }, false],
])('decides on the gallery offer after %s', (_, photoFields, settings, isExpected) => {
  const photos = photoFields.map(fields => createPhoto({ catId: 'cat', ...fields }))
  const state = {
    library: putRecords(EMPTY_LIBRARY, { photos }),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  }

  expect(isGalleryCopyOfferDue(state, 'cat')).toBe(isExpected)
})

describe('a retake', () => {
  /** Retakes the only photo of a new library, after `injectFault` has received its disk. */
  async function retakePhoto(injectFault) {
    const services = createFakeServices()
    const { cat, photos } = await seedCat(services, { photoDates: ['2025-03-05'] })
    const context = await restartStore(services)
    const { bytes, ...size } = createSolidFrame(0)
    const frame = { uri: services.files.writeCacheFile('capture', 'jpg', bytes), ...size }
    injectFault(services)
    const request = { catId: cat.id, cameraZoom: 0, retakenPhotoId: photos[0].id }
    const capture = await saveCapture(context, frame, request).catch(() => null)
    return { capture, photos: getStateRecords(await restartStore(services)).photos }
  }

  test('leaves a photo in the timeline, whichever write stops the app', async () => {
    let result = null
    for (let writeNumber = 1; result?.capture?.retakeOutcome !== 'deleted'; writeNumber++) {
      result = await retakePhoto(({ disk }) => disk.stopAtWrite(writeNumber))

      expect(result.photos).not.toEqual([])
    }
  })

  test('keeps both photos, and says so, when the deletion cannot be stored', async () => {
    const { capture, photos } = await retakePhoto(({ records }) => {
      const write = records.write.bind(records)
      records.write = (...parameters) =>
        /deletedAt\\*":\\*"/.test(JSON.stringify(parameters))
          ? Promise.reject(new Error('injected fault'))
          : write(...parameters)
    })

    expect(capture.retakeOutcome).toBe('kept')
    expect(photos).toHaveLength(2)
  })
})
