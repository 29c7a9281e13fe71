import { screen } from '@testing-library/react-native'

import { loadLicenseNotices } from '@/components/settings/license-notices'

import { createFakeServices } from '../../../dev/services.fake'
import { dependencies } from '../../../package.json'
import { pressControl, renderApp } from '../../../testing/app'

async function openLicenses() {
  await renderApp(createFakeServices())
  await pressControl('Settings')
  await pressControl('Licenses')
}

test('credits the training data', async () => {
  await openLicenses()

  expect(await screen.findByText('The Oxford-IIIT Pet Dataset')).toBeOnTheScreen()
})

test('shows the notice of a library when its row is pressed', async () => {
  const [{ name, license, text }] = loadLicenseNotices()
  await openLicenses()

  await pressControl(`${name}, ${license}`)

  expect(await screen.findByText(text)).toBeOnTheScreen()
})

test('has a notice for every direct dependency', () => {
  const names = loadLicenseNotices().map(notice => notice.name)

  expect(Object.keys(dependencies).filter(name => !names.includes(name))).toEqual([])
})

test.each(['Caveat', 'Inter'])('has the full font license of %s', fontName => {
  const notice = loadLicenseNotices().find(({ name }) => name === fontName)

  expect(notice.text).toContain('SIL OPEN FONT LICENSE Version 1.1')
})
