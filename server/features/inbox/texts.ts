import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'

export function getHandoverText(
  colleagueName: string,
  companyName: string
): LocalizedNotificationText {
  return {
    en: {
      title: 'A conversation is yours now',
      body: `${colleagueName} handed you a conversation with ${companyName}.`
    },
    de: {
      title: 'Eine Unterhaltung wurde Ihnen übergeben',
      body: `${colleagueName} hat Ihnen eine Unterhaltung mit ${companyName} übergeben.`
    }
  }
}
