import { createFakeServices } from '../services.fake'

const BYTES = Uint8Array.of(1, 2, 3, 4)

async function writeFile(files, uri, ...chunks) {
  const writer = await files.openWriter(uri)
  for (const chunk of chunks) await writer.write(chunk)
  writer.close()
}

describe('fake files', () => {
  it('reads a range across appended chunks, up to the end of the file', async () => {
    const { files } = createFakeServices()
    const uri = `${files.cacheDirectoryUri}a.bin`
    await writeFile(files, uri, BYTES, BYTES, Uint8Array.of(9))
    const reader = await files.openReader(uri)
    expect(await reader.readRange(7, 100)).toEqual(Uint8Array.of(4, 9))
  })

  it('lists decoded names', () => {
    const { files } = createFakeServices()
    files.setBytes(`${files.cacheDirectoryUri}Day%201.jpg`, BYTES)
    files.setBytes(`${files.cacheDirectoryUri}exports/a.zip`, BYTES)
    expect(files.listDirectory(files.cacheDirectoryUri)).toEqual([
      { name: 'Day 1.jpg', isDirectory: false },
      { name: 'exports', isDirectory: true },
    ])
  })

  it('rejects a URI that is not percent-encoded', async () => {
    const { files } = createFakeServices()
    await expect(files.openWriter(`${files.cacheDirectoryUri}#1.jpg`)).rejects.toThrow('encoded')
  })

  it('rejects a move onto an existing file', async () => {
    const { files } = createFakeServices()
    const uri = `${files.cacheDirectoryUri}a.bin`
    files.setBytes(uri, BYTES)
    await expect(files.move(uri, uri)).rejects.toThrow('destination exists')
  })

  it('resolves a short write', async () => {
    const { files, disk } = createFakeServices()
    const uri = `${files.cacheDirectoryUri}a.bin`
    disk.fault = 'shortWrite'
    await writeFile(files, uri, BYTES)
    expect(files.getInfo(uri).byteCount).toBe(2)
  })

  it('keeps files only under the new URI after the document directory moves', () => {
    const { files } = createFakeServices()
    const previousUri = `${files.documentDirectoryUri}a.bin`
    files.setBytes(previousUri, BYTES)
    files.moveDocumentDirectory()
    expect(files.getInfo(previousUri)).toBeNull()
    expect(files.getBytes(`${files.documentDirectoryUri}a.bin`)).toEqual(BYTES)
  })
})

describe('fake records', () => {
  const entries = Object.entries({ a: '1', b: '2' })

  it('keeps the keys written before a failed one', async () => {
    const { records, disk } = createFakeServices()
    disk.failWrite(2)
    await expect(records.write(entries)).rejects.toThrow('key=b')
    expect(await records.readAll()).toEqual([['a', '1']])
  })

  it('persists a retained write with the next write', async () => {
    const { records, disk } = createFakeServices()
    disk.fault = 'retainedRecordWrite'
    await expect(records.write([['a', '1']])).rejects.toThrow()
    disk.fault = null
    await records.write([['b', '2']])
    expect([...records.values]).toEqual(entries)
  })

  it('loses a retained write at a restart', async () => {
    const { records, disk } = createFakeServices()
    disk.fault = 'retainedRecordWrite'
    await expect(records.write([['a', '1']])).rejects.toThrow()
    disk.restart()
    expect(await records.readAll()).toEqual([])
  })

  it('applies no write between a stop and a restart', async () => {
    const { records, disk } = createFakeServices()
    disk.stopAtWrite(2)
    await expect(records.write(entries)).rejects.toThrow()
    await expect(records.remove(['a'])).rejects.toThrow()
    disk.restart()
    await records.write([['c', '3']])
    expect([...records.values.keys()]).toEqual(['a', 'c'])
  })
})
