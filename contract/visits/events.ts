export const visitEvents = {}
