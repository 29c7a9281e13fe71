import { PDFDocument } from '@cantoo/pdf-lib'
import { fireEvent, render, screen } from '@testing-library/react-native'
import piexif from 'piexifjs'
import { createRef } from 'react'

import { StorageFullError, UnreadableImageError } from '@/domain/errors'

import { createSolidFrame } from '../camera.fake'
import { createFakeServices } from '../services.fake'

function addOrientation(bytes, orientation) {
  const exif = piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: orientation } })
  return Buffer.from(piexif.insert(exif, Buffer.from(bytes).toString('binary')), 'binary')
}

function addCacheFile(files, bytes) {
  const uri = `${files.cacheDirectoryUri}source.jpg`
  files.setBytes(uri, bytes)
  return uri
}

function renderPreview({ Preview }) {
  const ref = createRef()
  render(<Preview ref={ref} facing="back" size={300} onReady={jest.fn()} onError={jest.fn()} />)
  return ref.current
}

describe('fake image processor', () => {
  it('applies the EXIF orientation', async () => {
    const { files, images } = createFakeServices()
    const uri = addCacheFile(files, addOrientation(createSolidFrame(0).bytes, 6))
    expect(await images.resizeToFit(uri, 32)).toMatchObject({ width: 32, height: 24 })
  })

  it('does not enlarge a square crop', async () => {
    const { files, images } = createFakeServices()
    const uri = addCacheFile(files, createSolidFrame(0).bytes)
    expect(await images.cropToSquare(uri, 2048)).toMatchObject({ width: 48, height: 48 })
  })

  it('rejects a file that is not an image', async () => {
    const { files, images } = createFakeServices()
    const uri = addCacheFile(files, Uint8Array.of(1, 2, 3))
    await expect(images.cropToSquare(uri, 2048)).rejects.toThrow(UnreadableImageError)
  })
})

describe('fake camera', () => {
  it('rejects an overlapping capture', async () => {
    const handle = renderPreview(createFakeServices().camera)
    const results = await Promise.allSettled([handle.takePicture(), handle.takePicture()])
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected'])
  })

  it('reports a capture without a uri as a full disk', async () => {
    const { camera, disk } = createFakeServices()
    disk.fault = 'captureWithoutUri'
    await expect(renderPreview(camera).takePicture()).rejects.toThrow(StorageFullError)
  })
})

describe('fake printer', () => {
  const base64 = Buffer.from(createSolidFrame(0).bytes).toString('base64')
  const html = `<div><img src="data:image/jpeg;base64,${base64}"></div>`.repeat(2)

  it('prints one A4 page for each image', async () => {
    const { files, printer } = createFakeServices()
    const pdf = await PDFDocument.load(files.getBytes(await printer.renderPdf(html)))
    const expectedSize = { width: 595, height: 842 }
    expect(pdf.getPages().map(page => page.getSize())).toEqual([expectedSize, expectedSize])
  })

  it('prints blank pages past the HTML length limit', async () => {
    const { files, printer } = createFakeServices()
    printer.maxHtmlLength = html.length - 1
    const pdf = await PDFDocument.load(files.getBytes(await printer.renderPdf(html)))
    expect(pdf.getPages().map(page => page.node.Contents())).toEqual([undefined, undefined])
  })
})

it('keeps the time of day when the fake date picker gets a date alone', () => {
  const { Picker } = createFakeServices().datePicker
  const onChange = jest.fn()
  const value = new Date(2025, 2, 10, 8, 30)
  render(<Picker mode="date" value={value} accessibilityLabel="Date" onChange={onChange} />)
  fireEvent.changeText(screen.getByLabelText('Date'), '2025-03-01')
  expect(onChange).toHaveBeenCalledWith(new Date(2025, 2, 1, 8, 30))
})

it('loads the handwriting, label and icon fonts in Node', async () => {
  const { provider } = await createFakeServices().fonts.loadFonts()
  expect(provider.countFamilies()).toBe(3)
})
