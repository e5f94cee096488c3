export const paymentSettings = {}
