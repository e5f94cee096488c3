export const managementEvents = {}
