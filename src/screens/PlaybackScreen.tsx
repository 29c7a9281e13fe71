import type { JSX } from 'react'

import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'

export function PlaybackScreen(): JSX.Element {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  )
}
