import { type Amenity, isMemberFacility } from '@oriel/contract/amenities/schemas'

type AccessType = 'member' | 'membersOnly' | 'lease' | 'notInLease'

export function getAccessType({ kind, hasAccess }: Amenity): AccessType {
  if (isMemberFacility(kind)) return hasAccess ? 'member' : 'membersOnly'
  return hasAccess ? 'lease' : 'notInLease'
}
