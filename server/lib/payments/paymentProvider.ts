export type PaymentProvider = object
