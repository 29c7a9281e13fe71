import { useMemo } from 'react'

import { useAppContext } from '@/hooks/use-app-context'
import type { VideoSources } from '@/rendering/video-renderer'

export function useVideoSources(): VideoSources {
  const { services, renditions, fonts } = useAppContext()
  return useMemo(
    () => ({ files: services.files, logger: services.logger, renditions, fonts }),
    [services, renditions, fonts]
  )
}
