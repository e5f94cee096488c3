import type { Feature } from '../context'
import { authFeature } from './auth'
import { chatFeature } from './chat'
import { inboxFeature } from './inbox'
import { officeFeature } from './office'
import { peopleFeature } from './people'
import { photoFeature } from './photos'
import { towerFeature } from './tower'

export const features: Feature[] = [
  towerFeature,
  authFeature,
  peopleFeature,
  photoFeature,
  officeFeature,
  chatFeature,
  inboxFeature
]
