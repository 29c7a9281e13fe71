import { screen, waitFor } from '@testing-library/react-native'

import { createFakeServices } from '../../../dev/services.fake'
import { openCat, pressControl, renderApp, restartApp } from '../../../testing/app'
import { createKittenFrame } from '../../../testing/kitten-photos'
import { readStoredRecords, seedCat, seedPhoto } from '../../../testing/library'

let services
let cat

/** Stores one imported photo a day from Day 2. An undefined frame is a blank one. */
async function seedImports(frames) {
  for (const [index, frame] of frames.entries()) {
    const takenAt = `2025-03-0${index + 2}T12:00:00.000Z`
    await seedPhoto(services, { catId: cat.id, takenAt, sourceHash: `source-${index}` }, frame)
  }
}

async function alignFromMenu() {
  await openCat()
  await pressControl('More for Miso')
  await pressControl(/^Line up,/)
}

async function readStatuses() {
  return (await readStoredRecords(services)).photos.map(photo => photo.alignmentStatus)
}

/** Makes the detection of every photo after the first wait. Returns the function that ends this. */
function blockAfterFirstDetection() {
  const { images } = services
  const resizeToFit = images.resizeToFit.bind(images)
  let unblock
  const unblocking = new Promise(resolve => (unblock = resolve))
  let detectionCount = 0
  images.resizeToFit = async (uri, maxSize) => {
    if (maxSize === 1280 && detectionCount++ > 0) await unblocking
    return resizeToFit(uri, maxSize)
  }
  return unblock
}

beforeEach(async () => {
  services = createFakeServices()
  cat = (await seedCat(services)).cat
})

describe('with two faces and a blank photo', () => {
  beforeEach(async () => {
    await seedImports([createKittenFrame(), undefined, createKittenFrame()])
    await renderApp(services)
    await alignFromMenu()
    await screen.findByRole('heading', { name: 'Lined up' })
  })

  test('counts the aligned photos and those that need help', () => {
    expect(screen.getByText('2 of 3 photos')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: '1 needs your help' })).toBeOnTheScreen()
  })

  test('plays the result at once', () => {
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  })

  test.each([/^Adjust: Day 2,/, /^Place the eyes: Day 3,/])(
    'opens %s with its rings placed',
    async name => {
      await pressControl(name)

      expect(await screen.findAllByRole('img', { name: /^Eye ring/ })).toHaveLength(2)
    }
  )

  test('stops asking for help with a photo that the owner keeps as it is', async () => {
    await pressControl(/^Place the eyes/)

    await pressControl('Reset')
    await pressControl('Keep as it is')

    await screen.findByRole('button', { name: /^Adjust: Day 3,/ })
    expect(screen.queryByText('1 needs your help')).toBeNull()
  })

  test('opens the video without the photo that needs help', async () => {
    await pressControl('Make a video')

    expect(await screen.findByText(/^2 photos fill/)).toBeOnTheScreen()
  })

  test('leaves a prompt for the photo that needs help', async () => {
    await pressControl('Done')

    expect(await screen.findByText('1 photo needs your help to line up')).toBeOnTheScreen()
  })
})

test('offers manual alignment when no face is found', async () => {
  await seedImports([undefined])
  await renderApp(services)
  await alignFromMenu()

  await pressControl('Line up by hand')

  expect(await screen.findByRole('button', { name: 'Reset' })).toBeOnTheScreen()
})

describe('during the second of three photos', () => {
  let unblock

  beforeEach(async () => {
    await seedImports([createKittenFrame(), createKittenFrame(), createKittenFrame()])
    unblock = blockAfterFirstDetection()
    await renderApp(services)
    await alignFromMenu()
    await screen.findByText(/^1 of 3 photos/)
  })

  test('Cancel keeps the first, and leaves the rest as they were', async () => {
    await pressControl('Cancel')
    unblock()

    await screen.findByRole('heading', { name: 'Lined up' })
    expect(await readStatuses()).toEqual(['automatic', 'none', 'none'])
  })

  test('a restart resumes the rest', async () => {
    await restartApp(services)
    unblock()

    await waitFor(async () => expect(await readStatuses()).toEqual(Array(3).fill('automatic')))
  })
})

test('the menu opens manual alignment once automatic alignment is off', async () => {
  await seedImports([createKittenFrame()])
  await renderApp(services)
  await pressControl('Settings')
  await pressControl('Line up automatically', 'switch')
  await pressControl('Back')

  await alignFromMenu()

  expect(await screen.findByText('Tap each eye')).toBeOnTheScreen()
})

describe('a dismissed prompt', () => {
  beforeEach(async () => {
    await seedImports([undefined, undefined])
    await renderApp(services)
    await openCat()
    await pressControl('Dismiss line-up reminder')
    await waitFor(() =>
      expect(screen.queryByText('Line up 2 imported photos')).not.toBeOnTheScreen()
    )
  })

  test('stays away after a restart', async () => {
    await restartApp(services)
    await openCat()

    expect(screen.queryByText(/^Line up \d/)).toBeNull()
  })

  test('returns for a later import only', async () => {
    const createdAt = '2025-02-01T12:00:00.000Z'
    await seedPhoto(services, { catId: cat.id, sourceHash: 'later', createdAt })

    await restartApp(services)
    await openCat()

    expect(await screen.findByText('Line up 1 imported photo')).toBeOnTheScreen()
  })
})
