import { useRef } from 'react'

import { useServices } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { ATTENTION_SOUNDS } from '@/services/sounds'

/** Returns a function that plays the sounds in turn, because a cat ignores one that it knows. */
export function useAttentionSound(): () => void {
  const { clock, logger, sounds } = useServices()
  const { showToast } = useOverlays()
  const soundNumberRef = useRef<number>(null)
  return () => {
    // The time varies the first sound from one visit to the next.
    soundNumberRef.current = (soundNumberRef.current ?? clock.getCurrentTime().getSeconds()) + 1
    const soundIndex = soundNumberRef.current % ATTENTION_SOUNDS.length
    const sound = ATTENTION_SOUNDS[soundIndex] ?? ATTENTION_SOUNDS[0]
    sounds.playAttentionSound(sound).catch((error: unknown) => {
      logger.logError('playAttentionSound', error)
      showToast({ message: strings.camera.soundFailed, tone: 'error' })
    })
  }
}
