export const roomEvents = {}
