export const requestEvents = {}
