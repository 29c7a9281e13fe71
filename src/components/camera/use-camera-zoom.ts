import { useState } from 'react'

import { applyCameraPinch } from '@/domain/camera-zoom'
import type { CameraFacing } from '@/services/camera'

export interface CameraZoom {
  value: number
  /** True until the user changes the zoom that the overlay photo supplied. */
  isInitial: boolean
  applyPinch: (scaleChange: number) => void
  reset: () => void
}

/** Keeps a zoom for each camera, because one value magnifies differently on each. */
export function useCameraZoom(facing: CameraFacing, initialBackZoom: number): CameraZoom {
  const [changedZooms, setChangedZooms] = useState<Partial<Record<CameraFacing, number>>>({})
  const initialZoom = facing === 'back' ? initialBackZoom : 0
  return {
    value: changedZooms[facing] ?? initialZoom,
    isInitial: changedZooms[facing] === undefined,
    applyPinch: scaleChange =>
      setChangedZooms(zooms => ({
        ...zooms,
        [facing]: applyCameraPinch(zooms[facing] ?? initialZoom, scaleChange),
      })),
    reset: () => setChangedZooms(zooms => ({ ...zooms, [facing]: 0 })),
  }
}
