export const plannedChangeEvents = {}
