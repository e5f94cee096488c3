import { registerApp } from '@/app/registerApp'
import { createDeviceServices } from '@/lib/device/createDeviceServices'

import { getDevServerUrl } from './app/devServerUrl'

registerApp(createDeviceServices(getDevServerUrl()))
