import type { JSX } from 'react'

import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { setAutoAlignmentEnabled } from '@/store/auto-alignment-actions'

import { SwitchRow } from '../ui/SwitchRow'

export function AutoAlignmentRow(): JSX.Element {
  const context = useAppContext()
  const isEnabled = useAppState(state => state.settings.isAutoAlignmentEnabled)
  const change = useAsyncAction((isOn: boolean) => setAutoAlignmentEnabled(context, isOn))
  return (
    <SwitchRow
      icon="image-filter-center-focus"
      {...strings.alignment.setting}
      isOn={isEnabled}
      onChange={change.run}
    />
  )
}
