import { AlphaType, ColorType, Skia, type SkSurface } from '@shopify/react-native-skia'
import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny'
import { useImperativeHandle, useRef, type JSX } from 'react'

import type { Size } from '@/domain/geometry'
import type { FileStorage } from '@/services/files'
import type {
  DrawFrame,
  RecorderViewProps,
  RecordingRequest,
  VideoRecorder,
} from '@/services/video-recorder'
import { throwIfCancelled, yieldToEventLoop } from '@/utils/async'

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }

/** Each surface has a WebGL context that cannot be released, so recordings share them. */
const surfacesBySize = new Map<string, SkSurface>()

function getSurface({ width, height }: Size): SkSurface {
  const key = `${width}x${height}`
  const surface = surfacesBySize.get(key) ?? Skia.Surface.MakeOffscreen(width, height)
  if (!surface) throw new Error(`surface allocation failed: size=${key}`)
  surfacesBySize.set(key, surface)
  return surface
}

/** Draws a frame with Skia, and copies its pixels to `canvas`. */
function paintFrame(canvas: HTMLCanvasElement, drawFrame: DrawFrame): void {
  const size = { width: canvas.width, height: canvas.height }
  const skiaCanvas = getSurface(size).getCanvas()
  drawFrame(skiaCanvas, size)
  const pixels = skiaCanvas.readPixels(0, 0, { ...size, ...PIXEL_FORMAT })
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })
  if (!pixels || !context) throw new Error(`frame copy failed: width=${size.width}`)
  const bytes = new Uint8ClampedArray(pixels.buffer as ArrayBuffer)
  context.putImageData(new ImageData(bytes, size.width, size.height), 0, 0)
}

async function encodeVideo(
  canvas: HTMLCanvasElement,
  request: RecordingRequest
): Promise<Uint8Array> {
  const { frameSize, frameCount, framesPerSecond, bitsPerSecond, loadFrame, signal } = request
  Object.assign(canvas, frameSize)
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new CanvasSource(canvas, { codec: 'avc', bitrate: bitsPerSecond })
  output.addVideoTrack(source, { frameRate: framesPerSecond })
  await output.start()
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await yieldToEventLoop()
      throwIfCancelled(signal)
      paintFrame(canvas, await loadFrame(frameIndex))
      await source.add(frameIndex / framesPerSecond, 1 / framesPerSecond)
    }
  } catch (error) {
    await output.cancel()
    throw error
  }
  await output.finalize()
  return new Uint8Array(output.target.buffer ?? new ArrayBuffer(0))
}

/** Encodes with WebCodecs, from a canvas that has the video's own resolution. */
export function createVideoRecorder(files: FileStorage): VideoRecorder {
  function RecorderView({ ref, width, height }: RecorderViewProps): JSX.Element {
    const canvasRef = useRef<HTMLCanvasElement>(null)
    useImperativeHandle(ref, () => ({
      async recordVideo(request) {
        if (!canvasRef.current) throw new Error('canvas not mounted: canvasRef.current=null')
        const bytes = await encodeVideo(canvasRef.current, request)
        const writer = await files.openWriter(request.outputUri)
        await writer.write(bytes)
        writer.close()
      },
    }))
    return <canvas ref={canvasRef} style={{ width, height }} />
  }

  return { View: RecorderView }
}
