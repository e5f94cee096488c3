export const teamEvents = {}
