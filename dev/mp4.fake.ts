/** What Android's muxer writes about the device. */
export const DEVICE_METADATA = 'com.android.version=15'

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4)
  bytes.writeUInt32BE(value)
  return bytes
}

function createBox(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts)
  return Buffer.concat([encodeUint32(8 + body.length), Buffer.from(type), body])
}

/** Returns the boxes of a recording as Android orders them, with a 64-bit `mdat` of zeros. */
export function createMp4Bytes(frameCount: number, mediaByteCount: number): Uint8Array {
  const sampleSizes = createBox('stsz', ...[0, 1, frameCount].map(encodeUint32))
  const track = createBox(
    'trak',
    createBox('mdia', createBox('minf', createBox('stbl', sampleSizes)))
  )
  const bytes = Buffer.concat([
    createBox('ftyp', Buffer.from('mp42')),
    encodeUint32(1),
    Buffer.from('mdat'),
    encodeUint32(0),
    encodeUint32(16 + mediaByteCount),
    Buffer.alloc(mediaByteCount),
    createBox('moov', createBox('meta', Buffer.from(DEVICE_METADATA)), track),
  ])
  return Uint8Array.from(bytes)
}
