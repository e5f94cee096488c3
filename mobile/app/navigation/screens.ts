import type { AccessRole } from '@oriel/contract/roles'
import type { NavigatorScreenParams } from '@react-navigation/native'

import { type AmenityParamList, amenityScreens } from '../amenities/screens'
import { type AuditParamList, auditScreens } from '../audit/screens'
import { type ChatParamList, chatScreens } from '../chat/screens'
import { type ExportParamList, exportScreens } from '../exports/screens'
import { type ImportParamList, importScreens } from '../imports/screens'
import { type InvoiceParamList, invoiceScreens } from '../invoices/screens'
import { type ManagementParamList, managementScreens } from '../management/screens'
import { type MembershipParamList, membershipScreens } from '../memberships/screens'
import { type MoreParamList, moreScreens } from '../more/screens'
import { type NoticeParamList, noticeScreens } from '../notices/screens'
import { type NotificationParamList, notificationScreens } from '../notifications/screens'
import { type OfficeParamList, officeScreens } from '../office/screens'
import { type PasskeyParamList, passkeyScreens } from '../passkeys/screens'
import { type PaymentParamList, paymentScreens } from '../payments/screens'
import { type PlannedChangeParamList, plannedChangeScreens } from '../plannedChanges/screens'
import { type ReportParamList, reportScreens } from '../reports/screens'
import { type RequestParamList, requestScreens } from '../requests/screens'
import { type RoomParamList, roomScreens } from '../rooms/screens'
import { type TeamParamList, teamScreens } from '../team/screens'
import { type VisitParamList, visitScreens } from '../visits/screens'
import type { MenuEntry, MenuName, ScreenDefinition, TabName } from './defineScreens'

export type AppParamList = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>
} & OfficeParamList &
  ChatParamList &
  MoreParamList &
  PlannedChangeParamList &
  NoticeParamList &
  NotificationParamList &
  PasskeyParamList &
  RequestParamList &
  RoomParamList &
  VisitParamList &
  InvoiceParamList &
  PaymentParamList &
  AmenityParamList &
  MembershipParamList &
  ManagementParamList &
  TeamParamList &
  ImportParamList &
  ExportParamList &
  ReportParamList &
  AuditParamList

export type StackScreenName = Exclude<keyof AppParamList, 'Tabs'>

/** Every screen of the root stack, above the tabs. Menus list them in this order. */
export const SCREENS = {
  ...officeScreens,
  ...chatScreens,
  ...moreScreens,
  ...notificationScreens,
  ...passkeyScreens,
  ...managementScreens,
  ...teamScreens,
  ...plannedChangeScreens,
  ...noticeScreens,
  ...requestScreens,
  ...roomScreens,
  ...visitScreens,
  ...invoiceScreens,
  ...paymentScreens,
  ...amenityScreens,
  ...membershipScreens,
  ...importScreens,
  ...exportScreens,
  ...reportScreens,
  ...auditScreens
} as Record<string, ScreenDefinition>

export function listMenuEntries(
  menu: MenuName,
  role: AccessRole
): (MenuEntry & { name: string })[] {
  return Object.entries(SCREENS).flatMap(([name, { menuEntry, roles }]) =>
    menuEntry?.menu === menu && roles.includes(role) ? [{ name, ...menuEntry }] : []
  )
}
