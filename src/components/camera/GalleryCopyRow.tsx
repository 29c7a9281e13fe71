import type { JSX } from 'react'

import { useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'

import { useGalleryCopy } from './use-gallery-copy'
import { SwitchRow } from '../ui/SwitchRow'

export function GalleryCopyRow(): JSX.Element {
  const isEnabled = useAppState(state => state.settings.isGalleryCopyEnabled)
  const change = useAsyncAction(useGalleryCopy().setEnabled)
  return (
    <SwitchRow
      icon="image-multiple-outline"
      {...strings.camera.galleryCopy.setting}
      isOn={isEnabled}
      onChange={change.run}
    />
  )
}
