import { useEffect, useEffectEvent, type ReactElement } from 'react'
import type { StoreApi } from 'zustand'

import { StorageFullError } from '@/domain/errors'
import type { Services } from '@/services'
import type { Camera, CameraPreviewProps } from '@/services/camera'

import type { BillingMode } from './billing.fake'

export interface Faults {
  billingMode: BillingMode
  isCameraDenied: boolean
  /** Reports the permission as not asked yet, until the app requests it. */
  isCameraUndetermined: boolean
  isCameraFailing: boolean
  isGalleryDenied: boolean
  isDiskFull: boolean
  isRecordReadFailing: boolean
  isPrinterFailing: boolean
  isRecorderMissing: boolean
}

export const NO_FAULTS: Faults = {
  billingMode: 'ok',
  isCameraDenied: false,
  isCameraUndetermined: false,
  isCameraFailing: false,
  isGalleryDenied: false,
  isDiskFull: false,
  isRecordReadFailing: false,
  isPrinterFailing: false,
  isRecorderMissing: false,
}

export type FaultSwitch = Exclude<keyof Faults, 'billingMode'>

/** Returns a view of `target` with some members replaced. Unlike a spread, it suits classes. */
function overrideMembers<T extends object>(target: T, overrides: Partial<T>): T {
  return new Proxy(target, {
    get: (_, key) => Reflect.get(key in overrides ? overrides : target, key),
  })
}

/** Wraps real or stand-in services, so that they fail according to the current `faults`. */
export function injectFaults(services: Services, faults: StoreApi<Faults>): Services {
  const { camera, device, files, gallery, images, printer, records } = services

  function addFault<Parameters extends unknown[], Result>(
    name: FaultSwitch,
    operation: (...parameters: Parameters) => Promise<Result>,
    ErrorClass: new (message: string) => Error = Error
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      if (faults.getState()[name]) throw new ErrorClass(`injected fault: ${name}=true`)
      return operation(...parameters)
    }
  }

  return {
    ...services,
    camera: injectCameraFaults(camera, faults),
    device: overrideMembers(device, {
      subscribeToForeground(listener) {
        const unsubscribeFromDevice = device.subscribeToForeground(listener)
        // A real permission changes in the system settings, from which the app then returns.
        const unsubscribeFromFaults = faults.subscribe((current, previous) => {
          if (current.isCameraDenied !== previous.isCameraDenied) listener(true)
        })
        return () => {
          unsubscribeFromDevice()
          unsubscribeFromFaults()
        }
      },
    }),
    files: overrideMembers(files, {
      getFreeByteCount: () => (faults.getState().isDiskFull ? 0 : files.getFreeByteCount()),
      async openWriter(uri) {
        const writer = await files.openWriter(uri)
        return {
          write: addFault('isDiskFull', writer.write.bind(writer)),
          close: () => writer.close(),
        }
      },
    }),
    gallery: overrideMembers(gallery, {
      requestPermission: async () =>
        !faults.getState().isGalleryDenied && gallery.requestPermission(),
    }),
    images: overrideMembers(images, {
      cropToSquare: addFault('isDiskFull', images.cropToSquare.bind(images), StorageFullError),
      resizeToFit: addFault('isDiskFull', images.resizeToFit.bind(images), StorageFullError),
    }),
    printer: overrideMembers(printer, {
      renderPdf: addFault(
        'isPrinterFailing',
        addFault('isDiskFull', printer.renderPdf.bind(printer))
      ),
    }),
    records: overrideMembers(records, {
      readAll: addFault('isRecordReadFailing', records.readAll.bind(records)),
      write: addFault('isDiskFull', records.write.bind(records)),
    }),
    get videoRecorder() {
      return faults.getState().isRecorderMissing ? null : services.videoRecorder
    },
  }
}

function injectCameraFaults(camera: Camera, faults: StoreApi<Faults>): Camera {
  return {
    async getPermission() {
      const { isCameraDenied, isCameraUndetermined } = faults.getState()
      if (isCameraUndetermined) return 'undetermined'
      return isCameraDenied ? 'denied' : camera.getPermission()
    },
    async requestPermission() {
      faults.setState({ isCameraUndetermined: false })
      return faults.getState().isCameraDenied ? 'denied' : camera.requestPermission()
    },
    Preview: function FaultyPreview(props: CameraPreviewProps): ReactElement {
      const Preview = faults.getState().isCameraFailing ? FailingPreview : camera.Preview
      return <Preview {...props} />
    },
  }
}

function FailingPreview({ onError }: CameraPreviewProps): null {
  const reportError = useEffectEvent(() =>
    onError(new Error('injected fault: isCameraFailing=true'))
  )
  useEffect(() => reportError(), [])
  return null
}
