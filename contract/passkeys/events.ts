export const passkeyEvents = {}
