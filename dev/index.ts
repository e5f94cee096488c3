import { registerApp } from '@/app/registerApp'
import { createDeviceServices } from '@/lib/device/createDeviceServices'

import { getDevServerUrl } from './app/devServerUrl'
import { createStoreBillingStandIn } from './app/storeBilling'

const services = createDeviceServices(getDevServerUrl())

registerApp({ ...services, storeBilling: createStoreBillingStandIn(services) })
