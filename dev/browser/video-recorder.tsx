import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny'
import { useImperativeHandle, useRef, type JSX } from 'react'

import type { FileStorage } from '@/services/files'
import type { RecorderViewProps, RecordingRequest, VideoRecorder } from '@/services/video-recorder'
import { throwIfCancelled, yieldToEventLoop } from '@/utils/async'

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }

/** Draws each frame with Skia, copies it to `canvas`, and calls `captureFrame`. */
async function drawFrames(
  canvas: HTMLCanvasElement,
  { frameSize, frameCount, loadFrame, signal }: RecordingRequest,
  captureFrame: (frameIndex: number) => Promise<void>
): Promise<void> {
  const { width, height } = frameSize
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })
  const surface = Skia.Surface.Make(width, height)
  if (!context || !surface) throw new Error(`no surface: width=${width} height=${height}`)
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await yieldToEventLoop()
      throwIfCancelled(signal)
      const drawFrame = await loadFrame(frameIndex)
      drawFrame(surface.getCanvas(), frameSize)
      const pixels = surface.getCanvas().readPixels(0, 0, { ...frameSize, ...PIXEL_FORMAT })
      if (!pixels) throw new Error(`surface readback failed: frameIndex=${frameIndex}`)
      const bytes = new Uint8ClampedArray(pixels.buffer as ArrayBuffer)
      context.putImageData(new ImageData(bytes, width, height), 0, 0)
      await captureFrame(frameIndex)
    }
  } finally {
    surface.dispose()
  }
}

async function encodeVideo(
  canvas: HTMLCanvasElement,
  request: RecordingRequest
): Promise<Uint8Array> {
  const { frameSize, framesPerSecond, bitsPerSecond } = request
  Object.assign(canvas, frameSize)
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new CanvasSource(canvas, { codec: 'avc', bitrate: bitsPerSecond })
  output.addVideoTrack(source, { frameRate: framesPerSecond })
  await output.start()
  try {
    await drawFrames(canvas, request, frameIndex =>
      source.add(frameIndex / framesPerSecond, 1 / framesPerSecond)
    )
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
