import { managementRoutes } from '@oriel/contract/management/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { getTower } from '../tower/tower'
import { setAccessException, setCompanyAccessRule } from './accessRules'
import { getCompany, listCompanies } from './companies'
import { moveOutCompany } from './moveOutCompany'
import { createParking, deleteParking, updateParking } from './parking'
import { createCompany, updateCompany } from './saveCompany'
import { createUnit, updateUnit } from './saveUnit'
import { getSetupProgress, skipSetupStep } from './setupProgress'
import { listTimeZones, updateTowerSettings } from './towerSettings'
import { archiveUnit, listArchivedUnits, restoreUnit } from './unitArchive'

export const managementFeature: Feature = {
  routes: bindRoutes(managementRoutes, {
    getTowerSettings: ({ context }) => getTower(context),
    updateTowerSettings: ({ context, viewer, body }) => updateTowerSettings(context, viewer, body),
    listTimeZones: ({ context }) => listTimeZones(context).then(toSinglePage),
    getSetupProgress: ({ context }) => getSetupProgress(context),
    skipSetupStep: ({ context, params }) => skipSetupStep(context, params.step),
    listCompanies: ({ context, viewer, query }) =>
      listCompanies(context, viewer, { isArchived: query.archived === 'true' }).then(toSinglePage),
    getCompany: ({ context, viewer, params }) => getCompany(context, viewer, params.id),
    createCompany: ({ context, viewer, body }) => createCompany(context, viewer, body),
    updateCompany: ({ context, viewer, params, body }) =>
      updateCompany(context, viewer, params.id, body),
    moveOutCompany: ({ context, viewer, params, body }) =>
      moveOutCompany(context, viewer, params.id, body),
    setCompanyAccessRule: ({ context, viewer, params, body }) =>
      setCompanyAccessRule(context, viewer, params, body),
    setAccessException: ({ context, viewer, params, body }) =>
      setAccessException(context, viewer, params, body),
    deleteAccessException: ({ context, viewer, params }) =>
      setAccessException(context, viewer, params, null),
    createUnit: ({ context, viewer, body }) => createUnit(context, viewer, body),
    updateUnit: ({ context, viewer, params, body }) => updateUnit(context, viewer, params.id, body),
    archiveUnit: ({ context, viewer, params }) => archiveUnit(context, viewer, params.id),
    restoreUnit: ({ context, viewer, params }) => restoreUnit(context, viewer, params.id),
    listArchivedUnits: ({ context }) => listArchivedUnits(context).then(toSinglePage),
    createParking: ({ context, viewer, body }) => createParking(context, viewer, body),
    updateParking: ({ context, viewer, params, body }) =>
      updateParking(context, viewer, params.id, body),
    setParkingPlate: ({ context, viewer, params, body }) =>
      updateParking(context, viewer, params.id, body),
    deleteParking: ({ context, viewer, params }) => deleteParking(context, viewer, params.id)
  })
}
