import type { Services } from '..'
import { createBilling } from './billing'
import { createDeviceServices } from './device-services'

export function createNativeServices(): Services {
  const services = createDeviceServices()
  return { ...services, billing: createBilling(services.logger) }
}
