import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import type { ImageCodec } from '@/services/image-codec'

interface Pixels extends Size {
  buffer: ArrayBuffer
}

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
const BYTES_PER_PIXEL = 4

/** Calls a function of `public/image-codec-worker.js` in a new web worker. */
function callWorker<Result>(
  name: string,
  input: object,
  transfer: Transferable[]
): Promise<Result> {
  const worker = new Worker('/image-codec-worker.js')
  return new Promise<Result>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Result>) => resolve(data)
    worker.onerror = ({ message }) => reject(new Error(`${name} failed: message=${message}`))
    worker.postMessage({ name, input }, transfer)
  }).finally(() => worker.terminate())
}

/** Stands in for the phone's worker runtime with a web worker and the browser's own codec. */
export const imageCodec: ImageCodec = {
  async decodeJpeg(bytes) {
    const pixels = await callWorker<Pixels | null>('decodeJpeg', bytes, [])
    if (!pixels) return null
    const { width, height, buffer } = pixels
    const data = Skia.Data.fromBytes(new Uint8Array(buffer))
    return Skia.Image.MakeImage({ width, height, ...PIXEL_FORMAT }, data, width * BYTES_PER_PIXEL)
  },

  async encodeBase64Jpeg(image, quality) {
    const size = { width: image.width(), height: image.height() }
    const buffer = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT })?.buffer
    if (!buffer) throw new Error(`pixel readback failed: width=${size.width}`)
    return callWorker('encodeBase64Jpeg', { ...size, buffer, quality }, [buffer as ArrayBuffer])
  },
}
