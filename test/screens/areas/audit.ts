import type { ScreenScenario } from '../scenario'

const UNIT_LOG = { login: 'management', path: '/manage/audit-log?entity=unit', text: 'Unit 15A' }

export const auditScenarios: ScreenScenario[] = [
  { name: 'audit-log', ...UNIT_LOG },
  {
    name: 'audit-log-all',
    ...UNIT_LOG,
    async interact(page, t) {
      await page.getByRole('button', { name: t('audit.entities.unit'), exact: true }).click()
      await page.getByRole('radio', { name: t('audit.allKinds') }).click()
      await page
        .getByText(new RegExp(`^${t('audit.entities.request')} \\d+`))
        .first()
        .waitFor()
    }
  },
  {
    name: 'audit-entry',
    ...UNIT_LOG,
    interact: (page) => page.getByRole('button', { name: /15A/ }).first().click()
  }
]
