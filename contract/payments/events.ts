export const paymentEvents = {}
