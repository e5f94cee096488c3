export const noticeEvents = {}
