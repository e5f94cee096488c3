import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PaymentParamList = Record<never, undefined>

export const paymentScreens: ScreenDefinitions<PaymentParamList> = {}
