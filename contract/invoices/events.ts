export const invoiceEvents = {}
