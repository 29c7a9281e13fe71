import { screen, waitFor } from '@testing-library/react-native'

import { DEFAULT_SETTINGS } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { openCamera } from '../../../testing/camera'
import { readStoredRecords } from '../../../testing/library'

const SWITCH_NAME = 'Copy new photos to gallery'
const OFFER_TITLE = 'Copy new photos to your gallery?'
const FAILURE_MESSAGE = 'Photo saved, but not copied to your gallery'

let services

beforeEach(() => {
  services = createFakeServices()
})

const readSettings = async () => (await readStoredRecords(services)).settings
const listCopyNames = () => services.gallery.savedImages.map(image => image.fileName)

describe('the switch in Settings', () => {
  beforeEach(async () => {
    await renderApp(services)
    await pressControl('Settings')
  })

  test('is off until chosen', () => {
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked()
  })

  test('stores the choice', async () => {
    await pressControl(SWITCH_NAME, 'switch')
    await screen.findByRole('switch', { name: SWITCH_NAME, checked: true })

    expect(await readSettings()).toMatchObject({ isGalleryCopyEnabled: true })
  })

  test('stays off without the permission, and offers the system settings', async () => {
    services.gallery.permission = 'denied'

    await pressControl(SWITCH_NAME, 'switch')
    await pressControl('Open settings')

    await waitFor(() => expect(services.device.openSettingsCount).toBe(1))
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked()
  })
})

describe('when it is on', () => {
  beforeEach(async () => {
    const settings = { ...DEFAULT_SETTINGS, isGalleryCopyEnabled: true }
    await writeRecords(services.records, { settings })
    await openCamera(services, [])
  })

  test('copies a capture to the gallery', async () => {
    await pressControl('Take photo')

    await waitFor(() => expect(listCopyNames()).toEqual(['Miso - Day 10.jpg']))
  })

  test.each([
    [{ mode: 'fail' }, /choose Save to gallery/],
    [{ permission: 'denied' }, /Allow Purrlapse to add photos/],
  ])('keeps the capture, and reports a gallery with %j', async (fault, advice) => {
    Object.assign(services.gallery, fault)

    await pressControl('Take photo')

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen()
    expect(screen.getByText(advice)).toBeOnTheScreen()
    expect((await readStoredRecords(services)).photos).toHaveLength(1)
  })
})

describe('the offer', () => {
  async function captureThirdPhoto() {
    await openCamera(services, ['2025-03-02', '2025-03-05'])
    await pressControl('Take photo')
    await screen.findByText(OFFER_TITLE)
  }

  test('copies the third capture once it is accepted', async () => {
    await captureThirdPhoto()

    await pressControl('Copy new photos')

    await waitFor(() => expect(listCopyNames()).toEqual(['Miso - Day 10.jpg']))
    expect(await readSettings()).toMatchObject({ isGalleryCopyEnabled: true })
  })

  test('is followed by the toast with Retake', async () => {
    await captureThirdPhoto()

    await pressControl('No thanks')

    expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen()
  })

  test('does not return after a restart', async () => {
    await captureThirdPhoto()
    await restartApp(services)
    await openCat()
    await pressControl('Camera')

    await pressControl('Take photo')

    // An offer would hold the toast back until it is answered.
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen()
  })
})
