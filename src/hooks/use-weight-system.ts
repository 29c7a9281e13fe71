import type { WeightSystem } from '@/domain/schemas'

import { useAppState, useServices } from './use-app-context'

/** Returns the owner's choice of weight units, or else those of the device's region. */
export function useWeightSystem(): WeightSystem {
  const { device } = useServices()
  const chosenSystem = useAppState(state => state.settings.weightSystem)
  return chosenSystem ?? (device.isPoundRegion ? 'imperial' : 'metric')
}
