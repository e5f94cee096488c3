import { z } from 'zod'

import { idParamsSchema, textSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { defineRoutes } from '../route'
import {
  IMPORT_MAX_BYTES,
  importDetailSchema,
  importKindSchema,
  importRowSchema,
  importSummarySchema,
  newImportSchema,
  readOptionChangesSchema,
  rowFilterSchema
} from './schemas'

export const importRoutes = defineRoutes({
  downloadImportTemplate: {
    method: 'GET',
    path: '/import-templates/:kind',
    summary: "Download a CSV file with an import's column names, in the caller's language",
    access: ['management'],
    params: z.object({ kind: importKindSchema }),
    response: 'file'
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: 'List imports, newest first',
    access: ['management'],
    query: pageQuerySchema,
    response: pageSchema(importSummarySchema)
  },
  createImport: {
    method: 'POST',
    path: '/imports',
    summary: 'Upload a CSV or .xlsx file as a draft, and preview what it would change',
    access: ['management'],
    query: newImportSchema,
    upload: { maxBytes: IMPORT_MAX_BYTES },
    response: importDetailSchema
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read an import, with its preview and its progress',
    access: ['management'],
    params: idParamsSchema,
    response: importDetailSchema
  },
  listImportRows: {
    method: 'GET',
    path: '/imports/:id/rows',
    summary: "List a draft's rows in file order, with the outcome of each",
    access: ['management'],
    params: idParamsSchema,
    query: pageQuerySchema.extend(rowFilterSchema.shape),
    response: pageSchema(importRowSchema)
  },
  updateImport: {
    method: 'PATCH',
    path: '/imports/:id',
    summary: "Correct a draft's columns or formats, and check its rows again",
    access: ['management'],
    params: idParamsSchema,
    body: readOptionChangesSchema,
    response: importDetailSchema
  },
  deleteImport: {
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Discard a draft',
    access: ['management'],
    params: idParamsSchema
  },
  applyImport: {
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Start writing all rows of a draft in one transaction',
    access: ['management'],
    params: idParamsSchema,
    body: z.object({ previewHash: textSchema(64).optional() }),
    response: importDetailSchema
  },
  setWelcomeMailSending: {
    method: 'PUT',
    path: '/imports/:id/welcome-mails',
    summary: 'Start or pause the welcome mails to the people whom an import added',
    access: ['management'],
    params: idParamsSchema,
    body: z.object({ isSending: z.boolean().default(true) }),
    response: importDetailSchema
  }
})
