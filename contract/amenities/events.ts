export const amenityEvents = {}
