import { registerApp } from '@/app/registerApp'
import { createDeviceServices } from '@/lib/device/createDeviceServices'

registerApp(createDeviceServices())
