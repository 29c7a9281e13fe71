import { MAX_GIF_FRAME_COUNT } from '@/export/gif-encoder'
import { createGifFile, type GifContent } from '@/export/gif-file'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { isUnlocked } from '@/store/app-context'

import { useConfirmation } from '../ui/use-confirmation'
import { useProgressTask } from '../ui/use-progress-task'

const { gif } = strings.playback

function formatSummary({ photos, frameDurationMs, hasWatermark }: GifContent): string {
  const sentences = [
    photos.length > MAX_GIF_FRAME_COUNT
      ? gif.formatFrameLimit(MAX_GIF_FRAME_COUNT, photos.length)
      : gif.formatContents(photos.length),
    gif.formatSpeed(frameDurationMs / 1000),
  ]
  if (hasWatermark) sentences.push(gif.watermark)
  return sentences.join(' ')
}

/** Describes the GIF and asks for confirmation, then encodes it and opens the share sheet. */
export function useGifSharing(): AsyncAction<[Omit<GifContent, 'hasWatermark'>]> {
  const { services, fonts } = useAppContext()
  const hasWatermark = !useAppState(isUnlocked)
  const { showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const runProgressTask = useProgressTask()

  return useAsyncAction(async sequence => {
    const content = { ...sequence, hasWatermark }
    const isConfirmed = await requestConfirmation({
      title: gif.title,
      icon: 'file-gif-box',
      message: formatSummary(content),
      confirmLabel: gif.confirm,
    })
    if (!isConfirmed) return
    const { uri, skippedCount } = await runProgressTask(
      { title: gif.progressTitle, icon: 'file-gif-box', unit: 'frame' },
      options => createGifFile(services, fonts, content, options)
    )
    await services.sharing.shareFile(uri, 'image/gif')
    if (skippedCount > 0) {
      showToast({
        message: gif.formatSkipped(skippedCount),
        detail: gif.skippedDetail,
        tone: 'error',
      })
    }
  })
}
