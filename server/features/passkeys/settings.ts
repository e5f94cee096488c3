export const passkeySettings = {}
