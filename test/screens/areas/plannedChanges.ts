import type { ScreenScenario } from '../scenario'

const PLANNED_CHANGES = {
  login: 'facilities',
  path: '/planned-changes',
  text: 'Smoke detectors being tested'
}

export const plannedChangeScenarios: ScreenScenario[] = [
  { name: 'planned-changes', ...PLANNED_CHANGES },
  {
    name: 'planned-change-sheet',
    ...PLANNED_CHANGES,
    interact: (page) => page.getByRole('button', { name: PLANNED_CHANGES.text }).click()
  },
  {
    name: 'planned-change-unit-picker',
    ...PLANNED_CHANGES,
    async interact(page, t) {
      await page.getByRole('button', { name: t('plannedChanges.plan') }).click()
      await page.getByRole('button', { name: `${t('office.units')}:` }).click()
      await page.getByRole('button', { name: t('office.picker.wholeLevel', { level: 19 }) }).click()
    }
  },
  {
    name: 'planned-change-extend',
    login: 'facilities',
    path: '/units',
    text: 'Blinds being repaired',
    interact: (page, t) =>
      page.getByRole('button', { name: t('plannedChanges.overdue.extend.action') }).click()
  }
]
