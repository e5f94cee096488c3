/** Accounts of the demo tower. They sign in with a real code, which arrives at /dev/mail. */
export const TEST_LOGINS = {
  member: 'member@halden.example',
  colleague: 'colleague@halden.example',
  admin: 'admin@halden.example',
  otherMember: 'member@kestrel.example',
  otherAdmin: 'admin@kestrel.example',
  newMember: 'new@tessel.example',
  reception: 'reception@tower.example',
  secondReception: 'reception2@tower.example',
  facilities: 'facilities@tower.example',
  secondFacilities: 'facilities2@tower.example',
  management: 'management@tower.example',
  secondManagement: 'management2@tower.example'
} as const
