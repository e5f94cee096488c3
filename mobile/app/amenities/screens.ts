import { ALL_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type AmenityParamList = {
  Amenities: undefined
  Amenity: { kind: string }
  ManageAmenities: undefined
  EditAmenity: { kind: string }
}

export const amenityScreens: ScreenDefinitions<AmenityParamList> = {
  Amenities: {
    path: 'amenities',
    tab: 'Services',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'services',
      icon: 'barbell-outline',
      title: 'amenities.title',
      subtitle: 'amenities.menuSubtitle'
    }
  },
  Amenity: { path: 'amenities/:kind', tab: 'Services', roles: ALL_ROLES },
  ManageAmenities: {
    path: 'manage/amenities',
    tab: 'More',
    roles: ['management'],
    menuEntry: {
      menu: 'building',
      icon: 'leaf-outline',
      title: 'amenities.manage.title',
      subtitle: 'amenities.manage.menuSubtitle'
    }
  },
  EditAmenity: { path: 'manage/amenities/:kind', tab: 'More', roles: ['management'] }
}
