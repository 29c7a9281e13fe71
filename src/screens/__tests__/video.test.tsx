import { act, screen, waitFor } from '@testing-library/react-native'

import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { seedCat, seedPhoto } from '../../../testing/library'
import { listVideoFiles } from '../../../testing/video'
import { VideoScreen } from '../VideoScreen'

const PHOTO_DATES = ['2025-03-01', '2025-03-02', '2025-03-05', '2025-03-09']

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openVideoFromMenu() {
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Growth video')
  await screen.findByRole('button', { name: 'Close' })
}

async function openVideo() {
  await renderApp(services)
  await openVideoFromMenu()
}

async function makeVideo() {
  await openVideo()
  await pressControl('Make video')
  await screen.findByText('Your video is ready')
}

async function startHeldRecording() {
  services.videoRecorder.isHeld = true
  await openVideo()
  await pressControl('Make video')
  await waitFor(() => expect(listVideoFiles(services)).toHaveLength(1))
}

function listCheckedOptions() {
  return screen.getAllByRole('radio', { checked: true })
}

describe('with four photos', () => {
  let cat
  let photos

  beforeEach(async () => {
    ;({ cat, photos } = await seedCat(services, { photoDates: PHOTO_DATES }))
  })

  test('says that few photos make a shorter video', async () => {
    await openVideo()

    expect(await screen.findByText('4 photos fill 6 seconds.')).toBeOnTheScreen()
  })

  test('plays the preview', async () => {
    await openVideo()
    const getPicture = () => screen.getByTestId('video-preview').props.picture
    await waitFor(() => expect(getPicture()).toBeDefined())
    const firstPicture = getPicture()

    await waitFor(() => expect(getPicture() === firstPicture).toBe(false))
  })

  test('remembers the choices after a restart', async () => {
    const choices = ['Full frame', 'Square', '8 s', 'Weekly']
    await openVideo()
    for (const choice of choices) await pressControl(choice, 'radio')

    await restartApp(services)
    await openVideoFromMenu()

    expect(listCheckedOptions()).toEqual(choices.map(name => screen.getByRole('radio', { name })))
  })

  test('records the chosen shape and photos', async () => {
    await openVideo()
    await pressControl('Square', 'radio')
    await pressControl('Weekly', 'radio')

    await pressControl('Make video')
    await screen.findByText('Your video is ready')

    expect(services.videoRecorder.requests).toMatchObject([
      { frameSize: { width: 1080, height: 1080 }, frameCount: 120 },
    ])
  })

  test('refuses a choice that has one photo', async () => {
    await seedPhoto(services, { catId: cat.id, isFavorite: true })
    await openVideo()

    await pressControl('Favorites', 'radio')

    expect(screen.getByText('A video needs two photos')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Make video' })).toBeDisabled()
  })

  test('takes the favorites that Playback shows as its selection', async () => {
    await seedPhoto(services, { catId: cat.id, isFavorite: true })
    await seedPhoto(services, { catId: cat.id, isFavorite: true })
    await renderApp(services)
    await openCat()
    await pressControl('Play')
    await pressControl('Favorites only', 'checkbox')

    await pressControl('Share as a video')

    expect(await screen.findByText('2 photos · 4 seconds')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Selected' })).toBeChecked()
  })

  test('says in the preview that it leaves out a missing photo', async () => {
    await services.files.deleteFile(getPhotoUri(services.files, photos[0].id))

    await openVideo()

    expect(await screen.findByText(/It leaves out 1 missing photo/)).toBeOnTheScreen()
  })

  test('says in the result that it left out a missing photo', async () => {
    await services.files.deleteFile(getPhotoUri(services.files, photos[3].id))

    await makeVideo()

    expect(screen.getByText('It leaves out 1 missing photo.')).toBeOnTheScreen()
  })

  test('shares an MP4 that is named for the cat', async () => {
    await makeVideo()

    await pressControl('Share')

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Miso growing up.mp4', mimeType: 'video/mp4' },
    ])
  })

  test('saves the video to the gallery', async () => {
    await makeVideo()

    await pressControl('Save to gallery')

    expect(await screen.findByText('Video saved to your gallery')).toBeOnTheScreen()
    expect(services.gallery.savedVideos).toMatchObject([{ fileName: 'Miso growing up.mp4' }])
  })

  test.each(['Change video', 'Close'])('deletes an unshared video on %s', async controlName => {
    await makeVideo()

    await pressControl(controlName)

    await waitFor(() => expect(listVideoFiles(services)).toEqual([]))
  })

  test.each(['Share', 'Save to gallery'])('retains the file after %s', async controlName => {
    await makeVideo()
    await pressControl(controlName)

    await pressControl('Change video')

    expect(listVideoFiles(services)).toHaveLength(1)
  })

  test('offers sharing when the gallery is denied', async () => {
    services.gallery.permission = 'denied'
    await makeVideo()

    await pressControl('Save to gallery')
    await pressControl('Share instead')

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1))
  })

  test('says when the video is smaller than 1080 pixels', async () => {
    services.videoRecorder.maxWidth = 720

    await makeVideo()

    expect(screen.getByText(/it is 720 pixels wide/)).toBeOnTheScreen()
  })

  test('keeps the screen awake while it records', async () => {
    await startHeldRecording()

    expect(services.device.keepAwakeCount).toBe(1)
  })

  test('returns to the choices on Cancel, without a file', async () => {
    await startHeldRecording()

    await pressControl('Cancel')

    expect(screen.getByRole('button', { name: 'Make video' })).toBeEnabled()
    await waitFor(() => expect(listVideoFiles(services)).toEqual([]))
  })

  test('takes Back as Cancel', async () => {
    await startHeldRecording()

    act(() => screen.UNSAFE_getByType(VideoScreen).props.navigation.goBack())

    expect(await screen.findByRole('button', { name: 'Make video' })).toBeEnabled()
  })

  test('leaves no toast over the recorded canvas', async () => {
    await makeVideo()
    await pressControl('Save to gallery')
    await pressControl('Change video')
    services.videoRecorder.isHeld = true

    await pressControl('Make video')

    expect(screen.queryByText('Video saved to your gallery')).toBeNull()
  })

  test('stops in the background, without a file', async () => {
    await startHeldRecording()

    act(() => services.device.setForeground(false))

    expect(await screen.findByText('The video was interrupted')).toBeOnTheScreen()
    await waitFor(() => expect(listVideoFiles(services)).toEqual([]))
  })

  test('stops when a pressed reminder covers the recording', async () => {
    await startHeldRecording()
    await act(async () => services.notifications.press(cat.id))

    await pressControl('Close')
    await pressControl('Back')

    expect(await screen.findByText('The video was interrupted')).toBeOnTheScreen()
  })

  test.each([
    ['Not enough storage', () => (services.disk.freeByteCount = 0)],
    ['This phone couldn’t record it', () => (services.videoRecorder.maxWidth = 480)],
    ['The video didn’t come out', () => (services.videoRecorder.mode = 'truncate')],
  ])('reports "%s"', async (message, injectFault) => {
    await openVideo()
    injectFault()

    await pressControl('Make video')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  test('offers the GIF where no recorder exists', async () => {
    services.videoRecorder = null
    await openVideo()
    await screen.findByText('This phone can’t make videos')

    await pressControl('Share as a GIF')
    await pressControl('Make GIF')

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/gif' }])
    )
  })
})

test('says how many of too many photos fit', async () => {
  await seedCat(services, { photoDates: Array(61).fill('2025-03-02') })
  await openVideo()

  await pressControl('8 s', 'radio')

  expect(screen.getByText(/^60 of your 61 photos fit/)).toBeOnTheScreen()
})

test('asks for a second photo when the cat has one', async () => {
  await seedCat(services, { photoDates: ['2025-03-02'] })

  await openVideo()

  expect(await screen.findByText('A video needs two photos')).toBeOnTheScreen()
})
