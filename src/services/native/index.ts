import type { Services } from '..'
import { createBilling } from './billing'
import { createDeviceServices } from './device-services'

export function createNativeServices(): Services {
  return { ...createDeviceServices(), billing: createBilling() }
}
