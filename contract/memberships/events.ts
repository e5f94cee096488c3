export const membershipEvents = {}
