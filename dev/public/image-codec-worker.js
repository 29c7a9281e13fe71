// The worker of browser/image-codec.ts. Pixels are opaque RGBA.

function createContext(width, height) {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
}

const functions = {
  async decodeJpeg(bytes) {
    const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => null)
    if (!bitmap) return self.postMessage(null)
    const { width, height } = bitmap
    const context = createContext(width, height)
    context.drawImage(bitmap, 0, 0)
    const { buffer } = context.getImageData(0, 0, width, height).data
    self.postMessage({ width, height, buffer }, [buffer])
  },

  async encodeBase64Jpeg({ width, height, buffer, quality }) {
    const context = createContext(width, height)
    context.putImageData(new ImageData(new Uint8ClampedArray(buffer), width, height), 0, 0)
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 })
    self.postMessage(new FileReaderSync().readAsDataURL(blob).split(',')[1])
  },
}

self.onmessage = ({ data: { name, input } }) => {
  functions[name](input).catch(error => self.reportError(error))
}
