import { unzipSync } from 'fflate'

import { CancellationError, StorageFullError, ZipLimitError } from '@/domain/errors'

import { createFakeServices } from '../../../dev/services.fake'
import { MAX_ZIP_ENTRY_COUNT, writeZipFile } from '../zip-writer'

function createEntry(name, bytes = Uint8Array.of(1, 2, 3)) {
  return { name, loadBytes: async () => bytes }
}

function createWriter() {
  const services = createFakeServices()
  const { files, disk } = services
  const uri = `${files.cacheDirectoryUri}test.zip`
  const controller = new AbortController()
  const writeEntries = (entries, onProgress = jest.fn()) =>
    writeZipFile(services, uri, entries, { signal: controller.signal, onProgress })
  return { files, disk, uri, controller, writeEntries }
}

describe('writeZipFile', () => {
  it('writes an archive that another library reads back', async () => {
    const { files, uri, writeEntries } = createWriter()
    const contents = {
      'Zoë/large.jpg': Uint8Array.from({ length: 50_000 }, (_, index) => index % 251),
      'empty.txt': new Uint8Array(),
      'ミソ.jpg': Uint8Array.of(7),
    }

    await writeEntries(Object.entries(contents).map(([name, bytes]) => createEntry(name, bytes)))

    expect(unzipSync(files.getBytes(uri))).toEqual(contents)
  })

  it('loads an entry only after the previous one is written', async () => {
    const { files, uri, writeEntries } = createWriter()
    const writtenByteCounts = []
    const loadBytes = async () => {
      writtenByteCounts.push(files.getInfo(uri).byteCount)
      return new Uint8Array(1000)
    }

    await writeEntries(['a.jpg', 'b.jpg', 'c.jpg'].map(name => ({ name, loadBytes })))

    expect(writtenByteCounts.map(byteCount => Math.floor(byteCount / 1000))).toEqual([0, 1, 2])
  })

  it('leaves no file after cancellation', async () => {
    const { files, uri, controller, writeEntries } = createWriter()

    const result = writeEntries([createEntry('a.jpg'), createEntry('b.jpg')], progress => {
      if (progress.completedCount === 1) controller.abort()
    })

    await expect(result).rejects.toThrow(CancellationError)
    expect(files.getInfo(uri)).toBeNull()
  })

  it('leaves no file after a short write', async () => {
    const { files, disk, uri, writeEntries } = createWriter()
    disk.fault = 'shortWrite'

    await expect(writeEntries([createEntry('a.jpg')])).rejects.toThrow(StorageFullError)
    expect(files.getInfo(uri)).toBeNull()
  })

  it('refuses more entries than the format holds', async () => {
    const entries = Array.from({ length: MAX_ZIP_ENTRY_COUNT + 1 }, (_, index) =>
      createEntry(`${index}.jpg`)
    )

    await expect(createWriter().writeEntries(entries)).rejects.toThrow(ZipLimitError)
  })
})
