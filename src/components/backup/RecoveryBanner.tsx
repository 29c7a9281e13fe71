import type { JSX } from 'react'

import { useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'

import { Banner } from '../ui/Banner'

interface RecoveryBannerProps {
  onRecover: () => void
  onAssign: () => void
}

/** Offers the recovery snapshot first, because it holds the records of most orphan photos. */
export function RecoveryBanner({ onRecover, onAssign }: RecoveryBannerProps): JSX.Element | null {
  const hasRecoverySnapshot = useAppState(state => state.hasRecoverySnapshot)
  const orphanCount = useAppState(state => state.orphanPhotoIds.length)
  const { recovery, orphans } = strings.backup
  if (hasRecoverySnapshot) {
    return (
      <Banner
        icon="lifebuoy"
        title={recovery.bannerTitle}
        message={recovery.bannerMessage}
        action={{ label: recovery.action, onPress: onRecover }}
      />
    )
  }
  if (orphanCount === 0) return null
  return (
    <Banner
      icon="image-search-outline"
      title={orphans.formatBannerTitle(orphanCount)}
      message={orphans.bannerMessage}
      action={{ label: orphans.action, onPress: onAssign }}
    />
  )
}
