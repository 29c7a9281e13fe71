import type { JSX, ReactNode } from 'react'

import { useCatTimeline } from '@/hooks/use-records'
import { formatPhotoDay } from '@/i18n/captions'

import { ScreenHeader } from '../ui/ScreenHeader'

interface CameraHeaderProps {
  catId: string
  trailing?: ReactNode
}

export function CameraHeader({ catId, trailing }: CameraHeaderProps): JSX.Element {
  const { cat, dayOneDate, today } = useCatTimeline(catId)
  const subtitle = formatPhotoDay(dayOneDate, today)
  return <ScreenHeader leading="close" title={cat.name} subtitle={subtitle} trailing={trailing} />
}
