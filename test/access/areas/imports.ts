import { importRoutes } from '@oriel/contract/imports/routes'

import { buildUploadInput, importFile, NEW_PERSON_LINES, uploadFile } from '../../fixtures/imports'
import type { AccessExpectations } from '../expectations'

const allowed = ['management']

async function createDraftInput(server) {
  const { id } = await uploadFile(await server.getClient('management'), 'people', NEW_PERSON_LINES)
  return { params: { id } }
}

async function createAppliedInput(server) {
  const client = await server.getClient('management')
  const [existing] = await client.listItems(importRoutes.listImports)
  const { id } = existing ?? (await importFile(client, 'people', NEW_PERSON_LINES))
  return { params: { id } }
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: importRoutes.downloadImportTemplate,
      allowed,
      createInput: () => ({ params: { kind: 'people' } })
    },
    { route: importRoutes.listImports, allowed },
    {
      route: importRoutes.createImport,
      allowed,
      createInput: () => buildUploadInput('people', NEW_PERSON_LINES)
    },
    { route: importRoutes.getImport, allowed, createInput: createDraftInput },
    { route: importRoutes.listImportRows, allowed, createInput: createDraftInput },
    { route: importRoutes.updateImport, allowed, createInput: createDraftInput },
    { route: importRoutes.deleteImport, allowed, createInput: createDraftInput },
    { route: importRoutes.applyImport, allowed, createInput: createDraftInput },
    { route: importRoutes.setWelcomeMailSending, allowed, createInput: createAppliedInput }
  ],
  events: []
}
