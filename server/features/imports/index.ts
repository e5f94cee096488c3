import { importRoutes } from '@oriel/contract/imports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { applyImportJob, startImport } from './applyImport'
import {
  createImport,
  deleteExpiredDraftsJob,
  deleteImport,
  importUserData,
  updateImport
} from './drafts'
import { getImport, listImportRows, listImports } from './queries'
import { createTemplate } from './templates'
import { queueWelcomeMailsJob, setWelcomeMailSending } from './welcomeMails'

export const importFeature: Feature = {
  routes: bindRoutes(importRoutes, {
    downloadImportTemplate: ({ viewer, params }) => createTemplate(params.kind, viewer.locale),
    listImports: ({ context, query }) => listImports(context, query),
    createImport: ({ context, viewer, query, body }) => createImport(context, viewer, query, body),
    getImport: ({ context, params }) => getImport(context, params.id),
    listImportRows: ({ context, params, query }) => listImportRows(context, params.id, query),
    updateImport: ({ context, params, body }) => updateImport(context, params.id, body),
    deleteImport: ({ context, params }) => deleteImport(context, params.id),
    applyImport: ({ context, viewer, params, body }) =>
      startImport(context, viewer, params.id, body.previewHash),
    setWelcomeMailSending: ({ context, params, body }) =>
      setWelcomeMailSending(context, params.id, body.isSending)
  }),
  jobs: [applyImportJob, queueWelcomeMailsJob, deleteExpiredDraftsJob],
  userData: importUserData
}
