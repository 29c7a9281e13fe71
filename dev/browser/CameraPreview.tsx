import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react'

import { getCenterSquare } from '@/domain/geometry'
import type { CameraPreviewProps } from '@/services/camera'
import type { ImageFile } from '@/services/images'

/** The magnification is exponential in the zoom, as on an iPhone. */
const MAX_MAGNIFICATION = 100

/** A webcam stream or a still image. */
export type FrameSource = MediaStream | Blob

interface BrowserPreviewProps extends CameraPreviewProps {
  openSource: () => Promise<FrameSource>
  saveFrame: (bitmap: ImageBitmap) => Promise<ImageFile>
}

/** Shows `source` in one of the two elements, and returns the function that releases it. */
function attachSource(
  source: FrameSource,
  video: HTMLVideoElement | null,
  image: HTMLImageElement | null
): () => void {
  if (source instanceof Blob) {
    if (image) image.src = URL.createObjectURL(source)
    return () => undefined
  }
  if (video) video.srcObject = source
  return () => source.getTracks().forEach(track => track.stop())
}

export function CameraPreview(props: BrowserPreviewProps): ReactElement {
  const { ref, facing, size, zoom, isTorchOn, onReady, onError, openSource, saveFrame } = props
  const magnification = MAX_MAGNIFICATION ** zoom
  const videoRef = useRef<HTMLVideoElement>(null)
  const imageRef = useRef<HTMLImageElement>(null)
  const [activeElement, setActiveElement] = useState<HTMLVideoElement | HTMLImageElement>()

  const startPreview = useEffectEvent(async () =>
    attachSource(await openSource(), videoRef.current, imageRef.current)
  )
  useEffect(() => {
    const startup = startPreview()
    return () => void startup.then(releaseSource => releaseSource())
  }, [])

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!activeElement) throw new Error('takePicture was called before onReady')
      const frame = await createImageBitmap(activeElement)
      if (activeElement instanceof HTMLImageElement && zoom === 0) return saveFrame(frame)
      // A webcam frame is wider than high, which the app would take for a tilted phone.
      const side = Math.round(getCenterSquare(frame).width / magnification)
      const [x, y] = [Math.floor((frame.width - side) / 2), Math.floor((frame.height - side) / 2)]
      return saveFrame(await createImageBitmap(frame, x, y, side, side))
    },
  }))

  function showElement(element: HTMLVideoElement | HTMLImageElement): void {
    setActiveElement(element)
    onReady()
  }

  function getStyle(tagName: string): CSSProperties {
    return {
      display: activeElement?.tagName === tagName ? 'block' : 'none',
      width: size,
      height: size,
      objectFit: 'cover',
      transform: `scale(${facing === 'front' ? -magnification : magnification}, ${magnification})`,
      filter: isTorchOn ? 'brightness(1.2)' : undefined,
    }
  }

  return (
    <div aria-hidden data-testid="camera-preview" style={{ width: size, height: size }}>
      <video
        ref={videoRef}
        autoPlay
        muted
        onLoadedData={event => showElement(event.currentTarget)}
        playsInline
        style={getStyle('VIDEO')}
      />
      <img
        ref={imageRef}
        alt=""
        onError={() => onError(new Error('camera frame decoding failed'))}
        onLoad={event => showElement(event.currentTarget)}
        style={getStyle('IMG')}
      />
    </div>
  )
}
