import type { ScreenDefinitions } from '../navigation/defineScreens'

export type InvoiceParamList = Record<never, undefined>

export const invoiceScreens: ScreenDefinitions<InvoiceParamList> = {}
