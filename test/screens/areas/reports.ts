import type { ScreenScenario } from '../scenario'

const REPORTS = { login: 'management', text: 'Chat reply time' }

export const reportScenarios: ScreenScenario[] = [
  { name: 'reports', ...REPORTS, path: '/manage/reports' },
  {
    name: 'reports-today',
    ...REPORTS,
    path: '/manage/reports?period=year',
    interact: (page, t) =>
      page
        .getByRole('heading', { name: t('reports.arrears.title') })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
  },
  {
    name: 'reports-figures',
    ...REPORTS,
    path: '/manage/reports?period=quarter',
    interact(page, t) {
      const name = t('reports.showFigures', { title: t('reports.replyTimes.title') })
      return page.getByRole('button', { name }).click()
    }
  }
]
