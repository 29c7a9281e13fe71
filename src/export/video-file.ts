import { UnreadableImageError } from '@/domain/errors'
import { createSafeFileName } from '@/domain/file-names'
import type { Photo } from '@/domain/schemas'
import { MIN_VIDEO_PHOTO_COUNT, VIDEO_SIZES } from '@/domain/video-timeline'
import { strings } from '@/i18n/strings'
import { loadPhotoImage } from '@/rendering/photo-image'
import { DISPLAY_SIZE } from '@/rendering/rendition-files'
import type { VideoContent } from '@/rendering/video-frame'
import { createVideoRenderer, type VideoSources } from '@/rendering/video-renderer'
import type { Services } from '@/services'
import type { RecorderHandle } from '@/services/video-recorder'
import { createExportUri, createTemporaryUri } from '@/storage/cache-files'
import { discardFile } from '@/storage/file-writes'
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '@/utils/async'

import { copyVerifiedMp4 } from './mp4-copy'
import { recordWithinLimits, requireRecordingSpace, type Recording } from './video-recording'

export interface VideoProgress {
  phase: 'preparing' | 'recording'
  /** Photos while preparing, and frames while recording. */
  completedCount: number
  totalCount: number
}

export interface VideoTaskOptions extends Pick<TaskOptions, 'signal'> {
  onProgress: (progress: VideoProgress) => void
}

export interface VideoTools {
  services: Services
  sources: VideoSources
  recorder: RecorderHandle
}

export interface VideoFile extends Recording {
  uri: string
  /** What the file shows: the requested content, less its unreadable photos. */
  content: VideoContent
}

/** Also builds each photo's rendition, so that the recording needs no further space or time. */
async function listReadablePhotos(
  sources: VideoSources,
  photos: readonly Photo[],
  { signal, onProgress }: VideoTaskOptions
): Promise<Photo[]> {
  const readablePhotos: Photo[] = []
  for (const [index, photo] of photos.entries()) {
    onProgress({ phase: 'preparing', completedCount: index, totalCount: photos.length })
    await yieldToEventLoop()
    throwIfCancelled(signal)
    try {
      const image = await loadPhotoImage(sources, photo, DISPLAY_SIZE, signal)
      image.dispose()
      readablePhotos.push(photo)
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error
      sources.logger.logError('loadVideoPhoto', error)
    }
  }
  return readablePhotos
}

async function writeVideo(
  { services, sources, recorder }: VideoTools,
  content: VideoContent,
  uri: string,
  { signal, onProgress }: VideoTaskOptions
): Promise<Recording> {
  const renderer = createVideoRenderer(sources, content, DISPLAY_SIZE)
  const { frameCount } = renderer
  // Start-up empties the temporary directory, so a killed app leaves no partial recording.
  const outputUri = createTemporaryUri(services, 'mp4')
  try {
    const recording = await recordWithinLimits(services, recorder, {
      outputUri,
      frameSize: VIDEO_SIZES[content.shape],
      frameCount,
      signal,
      loadFrame(frameIndex) {
        onProgress({ phase: 'recording', completedCount: frameIndex + 1, totalCount: frameCount })
        return renderer.loadFrame(frameIndex)
      },
    })
    await copyVerifiedMp4(services, outputUri, uri, frameCount)
    throwIfCancelled(signal)
    return recording
  } catch (error) {
    await discardFile(services, uri)
    throwIfCancelled(signal)
    services.logger.logError('writeVideo', error)
    // No recorder names a full disk as the cause of its failure.
    requireRecordingSpace(services.files)
    throw error
  } finally {
    renderer.dispose()
    await discardFile(services, outputUri)
  }
}

/**
 * Records a verified MP4 in the export directory, and leaves no file on failure or cancellation.
 * It rejects with `UnreadableImageError` when fewer than two photos are readable.
 */
export async function createVideoFile(
  tools: VideoTools,
  requestedContent: VideoContent,
  options: VideoTaskOptions
): Promise<VideoFile> {
  requireRecordingSpace(tools.services.files)
  const photos = await listReadablePhotos(tools.sources, requestedContent.photos, options)
  if (photos.length < MIN_VIDEO_PHOTO_COUNT) {
    throw new UnreadableImageError(`too few readable photos: photoCount=${photos.length}`)
  }
  const content = { ...requestedContent, photos }
  const catName = createSafeFileName(content.cat.name, strings.playback.gif.fallbackName)
  const uri = createExportUri(tools.services, `${strings.playback.formatTitle(catName)}.mp4`)
  return { ...(await writeVideo(tools, content, uri, options)), uri, content }
}
